/** The castle frame with a boss's Master in it. A remark is voiced, and sets their face. */
import type { ReactElement } from 'react';
import { CastleLayout, type CastleLayoutProps } from '../../../components/story/CastleLayout';
import { getCharacter } from '../../../data/story';
import type { Boss, DialogueLine } from '../../../data/types';
import { RemarkBubble } from './RemarkBubble';

interface MasterLayoutProps extends Omit<CastleLayoutProps, 'cityId' | 'look'> {
  boss: Boss;
  /** Replaces `aside`. Its own expression, unless neutral, replaces `expression`. */
  remark?: DialogueLine;
}

export function MasterLayout({
  boss,
  remark,
  expression,
  aside,
  ...layoutProps
}: MasterLayoutProps): ReactElement {
  return (
    <CastleLayout
      cityId={boss.cityId}
      look={getCharacter(boss.characterId).look}
      expression={remark && remark.expression !== 'neutral' ? remark.expression : expression}
      aside={remark ? <RemarkBubble line={remark} /> : aside}
      {...layoutProps}
    />
  );
}
