/** Reads and validates content/kana.yaml. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isMap, isScalar, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';
import { toRomaji } from '../../src/game/language';
import { hasPicture } from '../pictures/pictureLibrary';
import { APP_DIRECTORY } from '../system/paths';
import { classifyKana, type KanaClassification } from './classifyKana';

export interface KanaEntry extends KanaClassification {
  glyph: string;
  mnemonic: string;
  exampleWord: {
    /** The word in kana, as the player writes it. */
    jp: string;
    /** The ordinary spelling, from which the synthesizer takes the pitch accent. */
    speech: string;
    romaji: string;
    en: string;
    picture: string;
    /** True for a casual spelling that EDICT lacks. */
    isUnlisted: boolean;
  };
  line: number;
}

const KANA_FILE = 'content/kana.yaml';

const textSchema = z.string().trim().min(1);

const entrySchema = z.strictObject({
  mnemonic: textSchema,
  example: z.strictObject({
    jp: textSchema.regex(/^[ぁ-んァ-ヴー]+$/, 'Expected kana only'),
    speech: textSchema.optional(),
    romaji: textSchema.optional(),
    en: textSchema,
    picture: textSchema.refine(hasPicture, {
      error: issue => `Unknown or unsupported picture "${issue.input}"`,
    }),
    unlisted: z.boolean().default(false),
  }),
});

const fileSchema = z.record(z.string(), entrySchema).superRefine((entries, context) => {
  for (const [glyph, { example }] of Object.entries(entries)) {
    if (!/^[ぁ-んァ-ヴー]$/.test(glyph)) {
      context.addIssue({ code: 'custom', path: [glyph], message: 'Expected one kana as the key' });
    } else if (!example.jp.includes(glyph)) {
      const message = `"${example.jp}" does not contain ${glyph}`;
      context.addIssue({ code: 'custom', path: [glyph, 'example', 'jp'], message });
    }
  }
});

/** Returns the source offset of the deepest key of `keyPath` that exists under `node`. */
function findKeyOffset(node: unknown, keyPath: PropertyKey[]): number | undefined {
  const [firstKey, ...remainingKeys] = keyPath;
  for (const { key, value } of isMap(node) ? node.items : []) {
    if (isScalar(key) && key.value === firstKey) {
      return findKeyOffset(value, remainingKeys) ?? key.range?.[0];
    }
  }
  return undefined;
}

/** Throws an error with one `file:line: cause` row for each mistake in `source`. */
export function parseKana(source: string): KanaEntry[] {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false });
  const getKeyLine = (keyPath: PropertyKey[]): number =>
    lineCounter.linePos(findKeyOffset(document.contents, keyPath) ?? 0).line;

  if (document.errors.length > 0) {
    const messages = document.errors.map(
      error => `${KANA_FILE}:${lineCounter.linePos(error.pos[0]).line}: ${error.message}`,
    );
    throw new Error(messages.join('\n'));
  }

  const result = fileSchema.safeParse(document.toJS());
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `${KANA_FILE}:${getKeyLine(issue.path)}: ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(messages.join('\n'));
  }

  return Object.entries(result.data).map(([glyph, { mnemonic, example }]) => ({
    glyph,
    ...classifyKana(glyph),
    mnemonic,
    exampleWord: {
      jp: example.jp,
      speech: example.speech ?? example.jp,
      romaji: example.romaji ?? toRomaji(example.jp),
      en: example.en,
      picture: example.picture,
      isUnlisted: example.unlisted,
    },
    line: getKeyLine([glyph]),
  }));
}

/** Returns every kana in chart order, hiragana first. */
export function readKana(): KanaEntry[] {
  return parseKana(readFileSync(path.join(APP_DIRECTORY, KANA_FILE), 'utf8'));
}
