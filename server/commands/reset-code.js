import { CODE_MINUTES, issueResetCode } from '../accounts/reset.js';
import { withDatabase } from '../db/index.js';
import { OperatorError } from '../errors.js';

export async function run({ operands: [email], settings }) {
  const code = await withDatabase(settings, (database) => issueResetCode(database, email, Date.now()));
  if (!code) throw new OperatorError(`No account has the address ${email}.`);
  console.log(`Give this code to the owner of ${email}. It works once, for ${CODE_MINUTES} minutes.\n${code}`);
}
