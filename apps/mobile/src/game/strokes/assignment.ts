/** Minimum-cost assignment by the Hungarian algorithm, in its shortest augmenting path form. */

const UNASSIGNED = -1;

/** For a square matrix of finite `costs`, returns the column that is assigned to each row. */
export function solveAssignment(costs: readonly (readonly number[])[]): number[] {
  const size = costs.length;
  // Each search starts from a virtual column that holds the row being added.
  const rootColumn = size;
  const rowByColumn = new Array<number>(size + 1).fill(UNASSIGNED);
  const rowPotentials = new Array<number>(size).fill(0);
  const columnPotentials = new Array<number>(size + 1).fill(0);

  for (let newRow = 0; newRow < size; newRow++) {
    const slacks = new Array<number>(size + 1).fill(Infinity);
    const previousColumns = new Array<number>(size).fill(rootColumn);
    const visited = new Array<boolean>(size + 1).fill(false);
    rowByColumn[rootColumn] = newRow;
    let currentColumn = rootColumn;

    // Extend the cheapest alternating path until it reaches an unassigned column.
    while (rowByColumn[currentColumn] !== UNASSIGNED) {
      visited[currentColumn] = true;
      const row = rowByColumn[currentColumn];
      let nextColumn = rootColumn;
      for (let column = 0; column < size; column++) {
        if (visited[column]) {
          continue;
        }
        const reducedCost = costs[row][column] - rowPotentials[row] - columnPotentials[column];
        if (reducedCost < slacks[column]) {
          slacks[column] = reducedCost;
          previousColumns[column] = currentColumn;
        }
        if (slacks[column] < slacks[nextColumn]) {
          nextColumn = column;
        }
      }
      const minSlack = slacks[nextColumn];
      if (!Number.isFinite(minSlack)) {
        throw new RangeError(`solveAssignment: costs[${row}] must be finite`);
      }
      for (let column = 0; column <= size; column++) {
        if (visited[column]) {
          rowPotentials[rowByColumn[column]] += minSlack;
          columnPotentials[column] -= minSlack;
        } else {
          slacks[column] -= minSlack;
        }
      }
      currentColumn = nextColumn;
    }

    // Move each row on that path one column along it.
    while (currentColumn !== rootColumn) {
      rowByColumn[currentColumn] = rowByColumn[previousColumns[currentColumn]];
      currentColumn = previousColumns[currentColumn];
    }
  }
  return costs.map((_, row) => rowByColumn.indexOf(row));
}
