/** Reads and validates one YAML file of content/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { APP_DIRECTORY } from '../system/paths';

export function readYamlContent<T>(fileName: string, schema: z.ZodType<T>): T {
  const source = readFileSync(path.join(APP_DIRECTORY, 'content', fileName), 'utf8');
  const result = schema.safeParse(parse(source));
  if (!result.success) {
    throw new Error(`content/${fileName} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
