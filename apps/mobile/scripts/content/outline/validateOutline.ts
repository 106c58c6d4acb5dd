/** Checks the shape of an outline against a format, and removes the entries that do not fit. */
import { reportError, type OutlineNode } from './parseOutline';
import { describeUnknown, suggestSimilar } from './suggestions';

export interface EntryFormat {
  /**
   * `keyword argument: field | field`, as printed in errors. `name?` is optional, `name...` repeats,
   * and a keyword in angle brackets matches any keyword that no sibling format has.
   */
  usage: string;
  minCount: number;
  maxCount: number;
  children: EntryFormat[];
}

function getKeyword({ usage }: EntryFormat): string {
  return usage.split(/[ :]/, 1)[0];
}

function isWildcard({ usage }: EntryFormat): boolean {
  return usage.startsWith('<');
}

function matchesParameters(values: string[], parameters: string[]): boolean {
  const isVariadic = parameters.some(parameter => parameter.endsWith('...'));
  return (
    (isVariadic || values.length <= parameters.length) &&
    parameters.every((parameter, index) => /(\?|\.\.\.)$/.test(parameter) || values[index])
  );
}

function matchesUsage(node: OutlineNode, { usage }: EntryFormat): boolean {
  const [head, value] = usage.split(': ');
  return (
    matchesParameters(node.args, head.split(' ').slice(1)) &&
    matchesParameters(node.fields, value?.split(' | ') ?? [])
  );
}

function checkCount(parent: OutlineNode, nodes: OutlineNode[], format: EntryFormat): void {
  const { usage, minCount, maxCount } = format;
  if (nodes.length < minCount) {
    reportError(parent, `Expected at least ${minCount} "${usage}" here, found ${nodes.length}.`);
  }
  if (nodes.length > maxCount) {
    reportError(nodes[maxCount], `Expected at most ${maxCount} "${usage}", found ${nodes.length}.`);
  }
}

export function validateOutline(parent: OutlineNode, formats: EntryFormat[]): void {
  const keywords = formats.filter(format => !isWildcard(format)).map(getKeyword);
  const childFormats = parent.children.map(
    node => formats.find(format => getKeyword(format) === node.keyword) ?? formats.find(isWildcard),
  );
  for (const format of formats) {
    const nodes = parent.children.filter((_, index) => childFormats[index] === format);
    checkCount(parent, nodes, format);
  }
  parent.children = parent.children.filter((node, index) => {
    const format = childFormats[index];
    if (!format) {
      const description = describeUnknown('entry', node.keyword, keywords);
      reportError(node, `${description} Check its indentation.`);
      return false;
    }
    if (!matchesUsage(node, format)) {
      const suggestion = isWildcard(format) ? suggestSimilar(node.keyword, keywords) : '';
      reportError(node, `Expected "${format.usage}" at this indentation.${suggestion}`);
      return false;
    }
    validateOutline(node, format.children);
    return true;
  });
}
