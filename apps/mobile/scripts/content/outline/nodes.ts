/** Reads values from validated outline nodes. */
import { reportError, type OutlineNode } from './parseOutline';
import { describeUnknown } from './suggestions';

const KEY_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export function listChildren(node: OutlineNode, ...keywords: string[]): OutlineNode[] {
  return node.children.filter(child => keywords.includes(child.keyword));
}

export function findChild(node: OutlineNode, ...keywords: string[]): OutlineNode | undefined {
  return listChildren(node, ...keywords)[0];
}

export function listDescendants(node: OutlineNode): OutlineNode[] {
  return node.children.flatMap(child => [child, ...listDescendants(child)]);
}

/** The first field of the child `keyword`, or '' without that child. */
export function getChildText(node: OutlineNode, keyword: string): string {
  return findChild(node, keyword)?.fields[0] ?? '';
}

/** Splits at commas and spaces. */
export function splitList(text: string = ''): string[] {
  return text.split(/[\s,、]+/).filter(value => value !== '');
}

export function splitGlyphs(text: string): string[] {
  return Array.from(splitList(text).join(''));
}

export function formatLocation({ source }: OutlineNode): string {
  return `${source.file}:${source.line}`;
}

/** Returns the first option after reporting an unknown `value`, so that the build can go on. */
export function parseOption<T extends string>(
  node: OutlineNode,
  label: string,
  value: string,
  options: readonly T[],
): T {
  const option = options.find(candidate => candidate === value);
  if (option === undefined) {
    reportError(node, describeUnknown(label, value, options));
  }
  return option ?? options[0];
}

export function lookUpKey<T>(
  node: OutlineNode,
  label: string,
  key: string,
  values: ReadonlyMap<string, T>,
): T | undefined {
  if (!values.has(key)) {
    reportError(node, describeUnknown(label, key, [...values.keys()]));
  }
  return values.get(key);
}

export function checkKey(node: OutlineNode, key: string): void {
  if (!KEY_PATTERN.test(key)) {
    reportError(node, `The key "${key}" may contain only a-z, 0-9 and hyphens.`);
  }
}

/** Indexes `nodes` by their first argument, and reports duplicates. */
export function indexByKey(nodes: OutlineNode[]): Map<string, OutlineNode> {
  const nodesByKey = new Map<string, OutlineNode>();
  for (const node of nodes) {
    const [key] = node.args;
    const duplicate = nodesByKey.get(key);
    checkKey(node, key);
    if (duplicate) {
      reportError(node, `The key "${key}" is already used at ${formatLocation(duplicate)}.`);
    } else {
      nodesByKey.set(key, node);
    }
  }
  return nodesByKey;
}
