import { grantEditor } from '../accounts/users.js';
import { withDatabase } from '../db/index.js';
import { OperatorError } from '../errors.js';

export async function run({ operands: [email], settings }) {
  if (!(await withDatabase(settings, (database) => grantEditor(database, email)))) {
    throw new OperatorError(`No account has the address ${email}. Sign up in the app first.`);
  }
  console.log(`${email} is now an editor.`);
}
