/** Flattens the sections of a grid into rows of known height, so that the list measures nothing. */

export interface GridSection {
  title: string;
  /** Null leaves a gap. */
  cells: readonly (string | null)[];
}

export interface GridRow {
  section: GridSection;
  /** Always `columnCount` long. Null for the section's heading. */
  cells: (string | null)[] | null;
  height: number;
  offset: number;
}

interface GridMetrics {
  columnCount: number;
  headingHeight: number;
  cellHeight: number;
}

export function listGlyphs(cells: GridSection['cells']): string[] {
  return cells.filter(cell => cell !== null);
}

export function layOutGridRows(
  sections: readonly GridSection[],
  { columnCount, headingHeight, cellHeight }: GridMetrics,
): GridRow[] {
  const rows: GridRow[] = [];
  let offset = 0;
  for (const section of sections) {
    rows.push({ section, cells: null, height: headingHeight, offset });
    offset += headingHeight;
    for (let start = 0; start < section.cells.length; start += columnCount) {
      const cells = Array.from(
        { length: columnCount },
        (_, column) => section.cells[start + column] ?? null,
      );
      rows.push({ section, cells, height: cellHeight, offset });
      offset += cellHeight;
    }
  }
  return rows;
}
