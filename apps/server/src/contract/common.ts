// Schemas that several endpoints share.
import { z } from 'zod';

export const timestampSchema = z.iso.datetime({ offset: true }).max(40);

/** An id that the client generates, such as a UUID. */
export const clientIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,64}$/, 'Expected 1 to 64 letters, digits or any of _ . : -');
