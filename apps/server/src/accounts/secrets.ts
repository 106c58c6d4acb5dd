// Hashes passwords and reset codes with argon2id, the library's default algorithm.
import { hash, verify } from '@node-rs/argon2';

// OWASP's recommended parameters. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode accents and in the width of letters.
function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC');
}

export function hashSecret(secret: string): Promise<string> {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Costs the same without `secretHash`, so that timing does not reveal whether an account exists. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash === undefined) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, normalizeSecret(secret));
}
