/** The stand-in server's password reset codes: random, expiring and single-use. */
import { RESET_CODE_LENGTH } from '../../../server/src/contract/accounts';
import { MINUTE_MS } from '../../src/lib/time';

const CODE_LIFETIME_MS = 15 * MINUTE_MS;

export class ResetCodes {
  private readonly codesByEmail = new Map<string, { code: string; expiresAt: number }>();

  issueCode(email: string): string {
    const digits = Array.from({ length: RESET_CODE_LENGTH }, () => Math.floor(Math.random() * 10));
    const code = digits.join('');
    this.codesByEmail.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
    return code;
  }

  redeemCode(email: string, code: string): boolean {
    const issued = this.codesByEmail.get(email);
    const isValid = issued?.code === code && Date.now() < issued.expiresAt;
    if (isValid) {
      this.codesByEmail.delete(email);
    }
    return isValid;
  }
}
