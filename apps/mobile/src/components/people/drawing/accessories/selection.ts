/** Picks, from a look's accessories, the ones that a table has an entry for. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import type { Shape } from '../shapes';

export type AccessoryTable<Entry> = Partial<Record<Look['accessories'][number], Entry>>;
export type AccessoryDrawer = (appearance: Appearance) => Shape[];

/** The entries keep the order of `table`, so the order of `look.accessories` has no effect. */
export function selectAccessories<Entry>(table: AccessoryTable<Entry>, look: Look): Entry[] {
  const names: string[] = look.accessories;
  return Object.entries(table)
    .filter(([name]) => names.includes(name))
    .map(([, entry]) => entry);
}
