/** Reads the content directory, and parses each file against its format. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from '../system/paths';
import * as formats from './formats';
import { findChild, indexByKey, splitList } from './outline/nodes';
import {
  parseOutline,
  reportError,
  type ContentError,
  type OutlineNode,
} from './outline/parseOutline';
import { validateOutline, type EntryFormat } from './outline/validateOutline';

/** File text by path from the content directory. */
export type ContentFiles = Record<string, string>;

export interface CitySource {
  id: string;
  /** The city's entry in cities.txt. */
  node: OutlineNode;
  words: OutlineNode;
  kanji: OutlineNode;
  grammar: OutlineNode;
  names: OutlineNode;
  /** Null until the city has a city.txt. */
  script: CityScript | null;
}

export interface CityScript {
  root: OutlineNode;
  /** By district id, in walking order. */
  districts: Map<string, OutlineNode>;
}

export interface ContentSource {
  cities: CitySource[];
  cast: OutlineNode;
  names: OutlineNode;
  letter: OutlineNode;
  roots: OutlineNode[];
}

export const CONTENT_PATH_PREFIX = 'content/';
const CONTENT_DIRECTORY = path.join(APP_DIRECTORY, CONTENT_PATH_PREFIX);

export function readContentFiles(): ContentFiles {
  const filePaths = readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    filePaths
      .filter(filePath => filePath.endsWith('.txt'))
      .map(filePath => [
        filePath.replaceAll(path.sep, '/'),
        readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'),
      ]),
  );
}

export function parseSources(files: ContentFiles, errors: ContentError[]): ContentSource {
  const rootsByPath = new Map<string, OutlineNode>();

  function parseFile(filePath: string, format: EntryFormat[]): OutlineNode {
    const text = files[filePath] ?? '';
    const isUtf8 = !text.includes('\ufffd');
    const root = parseOutline(CONTENT_PATH_PREFIX + filePath, isUtf8 ? text : '', errors);
    if (isUtf8) {
      validateOutline(root, format);
    } else {
      reportError(root, 'The file is not valid UTF-8. Save it with the UTF-8 encoding.');
    }
    rootsByPath.set(filePath, root);
    return root;
  }

  function parseScript(cityId: string): CityScript {
    const root = parseFile(`cities/${cityId}/city.txt`, formats.CITY_FORMAT);
    const listNode = findChild(root, 'districts') ?? root;
    const districts = new Map<string, OutlineNode>();
    for (const key of splitList(listNode.fields[0])) {
      const filePath = `cities/${cityId}/districts/${key}.txt`;
      if (filePath in files) {
        districts.set(`${cityId}.${key}`, parseFile(filePath, formats.DISTRICT_FORMAT));
      } else {
        reportError(listNode, `The district "${key}" has no file ${filePath}.`);
      }
    }
    return { root, districts };
  }

  const cityNodes = indexByKey(parseFile('cities.txt', formats.CITIES_FORMAT).children);
  const cities = [...cityNodes].map(([id, node]) => ({
    id,
    node,
    words: parseFile(`cities/${id}/words.txt`, formats.WORDS_FORMAT),
    kanji: parseFile(`cities/${id}/kanji.txt`, formats.KANJI_FORMAT),
    grammar: parseFile(`cities/${id}/grammar.txt`, formats.GRAMMAR_FORMAT),
    names: parseFile(`cities/${id}/names.txt`, formats.NAMES_FORMAT),
    script: `cities/${id}/city.txt` in files ? parseScript(id) : null,
  }));
  const cast = parseFile('cast.txt', formats.CAST_FORMAT);
  const names = parseFile('names.txt', formats.NAMES_FORMAT);
  const letter = parseFile('letter.txt', formats.LETTER_FORMAT);

  for (const filePath of Object.keys(files)) {
    if (filePath.startsWith('cities/') && !rootsByPath.has(filePath)) {
      const message = 'The file is unreachable. Check its name, and "districts" in city.txt.';
      errors.push({ file: CONTENT_PATH_PREFIX + filePath, line: 1, message });
    }
  }
  return { cities, cast, names, letter, roots: [...rootsByPath.values()] };
}
