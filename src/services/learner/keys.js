/** Every storage key of an account starts with this. */
export const accountPrefix = (accountId) => `account:${accountId}:`;
