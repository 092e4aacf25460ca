import { normalEmail } from '../../rules/account.js';
import { MINUTE } from '../../rules/time.js';
import { tooManyRequests } from '../errors.js';
import { sha256 } from '../hashing.js';

const WINDOW = 15 * MINUTE;
const TRIES = { signin: 10, reset: 5 };

const hashOf = (email) => sha256(normalEmail(email));

/**
 * Counts a try of `action` for an address, known or not, and throws a 429 past the limit. The count is taken before
 * the try and kept in the database, so neither parallel guesses nor several server processes get round it.
 */
export async function countTry(database, action, email, now) {
  const emailHash = hashOf(email);
  const { count, expiresAt } = await database.write(async (trx) => {
    await trx.deleteFrom('throttles').where('emailHash', '=', emailHash).where('expiresAt', '<=', now).execute();
    return trx
      .insertInto('throttles')
      .values({ emailHash, action, count: 1, expiresAt: now + WINDOW })
      .onConflict((conflict) =>
        conflict.columns(['emailHash', 'action']).doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (count > TRIES[action]) throw tooManyRequests(expiresAt - now);
}

export const forgetTries = (trx, email) => trx.deleteFrom('throttles').where('emailHash', '=', hashOf(email)).execute();
