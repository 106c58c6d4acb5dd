/** The tables of the save. A lazy table's records are read when needed, not at start-up. */
import type { z } from 'zod';
import { LESSON_TABLES } from './lesson';
import { PROFILE_TABLES } from './profile';
import { REVIEW_TABLES } from './review';
import { SCORE_TABLES } from './scores';
import { STORY_TABLES } from './story';
import { WRITING_TABLES } from './writing';

export const TABLES = {
  ...LESSON_TABLES,
  ...PROFILE_TABLES,
  ...REVIEW_TABLES,
  ...SCORE_TABLES,
  ...STORY_TABLES,
  ...WRITING_TABLES,
} satisfies Record<string, { schema: z.ZodType; isLazy: boolean }>;

export type TableName = keyof typeof TABLES;
export type TableRecord<Name extends TableName> = z.infer<(typeof TABLES)[Name]['schema']>;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** The error names the table and fields but no value, because it is sent in crash reports. */
export function validateRecord<Name extends TableName>(
  table: Name,
  value: unknown,
): TableRecord<Name> {
  const result = TABLES[table].schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues.map(issue => `${issue.path.join('.')} (${issue.code})`);
    throw new Error(`Invalid record in table "${table}": ${issues.join(', ')}`);
  }
  return result.data as TableRecord<Name>;
}
