/** Routes of the account screens. */
export const ACCOUNT_SCREENS = {};
