// Request and response bodies of /auth/* and /account.
import { z } from 'zod';
import { displayNameSchema } from './displayName';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;

// NFKC turns the full-width letters and digits of a Japanese keyboard into ASCII.
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

// A short password is a wrong password, not a malformed request.
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const resetCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `Expected ${RESET_CODE_LENGTH} digits`);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const sessionSchema = z.object({ token: z.string().min(1), userId: z.string().min(1) });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmRequestSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export const renameRequestSchema = z.object({ displayName: displayNameSchema });
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ResetConfirmRequest = z.infer<typeof resetConfirmRequestSchema>;
