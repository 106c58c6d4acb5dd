/** Field schemas that several tables share. */
import { z } from 'zod';

export const timestampSchema = z.iso.datetime({ precision: 3 });
export const countSchema = z.int().nonnegative();

/** The key of the record in a table that holds only one. */
export const SINGLETON_KEY = 'current';
