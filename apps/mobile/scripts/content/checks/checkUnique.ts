/** Checks that no two definitions share a value. */
import { formatLocation } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';

/** Reports at both definitions, so that a check of either city shows the error. */
export function checkUnique<T extends { node: OutlineNode }>(
  definitions: T[],
  describeValue: (definition: T) => string,
): void {
  const nodesByValue = new Map<string, OutlineNode>();
  for (const definition of definitions) {
    const value = describeValue(definition);
    const duplicate = nodesByValue.get(value);
    if (duplicate) {
      reportError(duplicate, `${value} is also used at ${formatLocation(definition.node)}.`);
      reportError(definition.node, `${value} is also used at ${formatLocation(duplicate)}.`);
    }
    nodesByValue.set(value, definition.node);
  }
}
