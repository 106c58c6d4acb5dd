/** Parses the indented `keyword arguments: field | field` syntax that all content files share. */

export interface SourceLocation {
  file: string;
  line: number;
}

export interface ContentError extends SourceLocation {
  message: string;
}

export interface OutlineNode {
  keyword: string;
  args: string[];
  fields: string[];
  children: OutlineNode[];
  source: SourceLocation;
  /** The error list of the whole build, so that one run reports every error. */
  errors: ContentError[];
}

/** Full-width letters and half-width katakana, except ！, ？ and ～. */
const WIDTH_VARIANTS = /[\uff02-\uff1e\uff20-\uff5d\uff61-\uff9f]+/g;

export function reportError(node: OutlineNode, message: string): void {
  node.errors.push({ ...node.source, message });
}

function normalizeText(text: string): string {
  return text
    .replace(/[\ufeff\u200b]/g, '')
    .replace(WIDTH_VARIANTS, run => run.normalize('NFKC'))
    .replace(/[\t\u3000]/g, '  ')
    .normalize('NFC');
}

function parseEntry(text: string, source: SourceLocation, errors: ContentError[]): OutlineNode {
  const [head, ...valueParts] = text.replace(/\s+/g, ' ').split(':');
  const [keyword, ...args] = head.trim().split(' ');
  const value = valueParts.join(':').trim();
  const fields = value === '' ? [] : value.split('|').map(field => field.trim());
  return { keyword, args, fields, children: [], source, errors };
}

/** Returns a root node whose children are the unindented entries of `text`. */
export function parseOutline(file: string, text: string, errors: ContentError[]): OutlineNode {
  const root = parseEntry('', { file, line: 1 }, errors);
  const ancestors = [{ node: root, indent: -1 }];
  normalizeText(text)
    .split(/\r\n|\r|\n/)
    .forEach((lineText, lineIndex) => {
      const indent = lineText.search(/\S/);
      if (indent === -1 || lineText[indent] === '#') {
        return;
      }
      while (ancestors[0].indent >= indent) {
        ancestors.shift();
      }
      const node = parseEntry(lineText, { file, line: lineIndex + 1 }, errors);
      ancestors[0].node.children.push(node);
      ancestors.unshift({ node, indent });
    });
  return root;
}
