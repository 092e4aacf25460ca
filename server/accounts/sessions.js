import { randomBytes } from 'node:crypto';

import { DAY, MINUTE } from '../../rules/time.js';
import { prepared } from '../db/prepared.js';
import { ApiError } from '../errors.js';
import { sha256 } from '../hashing.js';

const TOKEN_LIFE = 180 * DAY;
// A token's expiry moves at most this often, so that most reads write nothing.
const RENEWAL_STEP = 60 * MINUTE;

export const accountDeleted = () => new ApiError(401, 'account_deleted', 'This account has been deleted');

const findSession = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['expiresAt', 'id', 'isEditor', 'timezone', 'createdAt'])
    .where('tokenHash', '=', $.tokenHash),
);

export async function startSession(trx, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, expiresAt: now + TOKEN_LIFE + RENEWAL_STEP })
    .execute();
  return token;
}

/**
 * The hook that guards every route. It sets `request.user` to `{ id, isEditor, timezone, createdAt, tokenHash }`.
 * A route opts out with `config: { isPublic: true }`, and keeps learners out with `config: { editorsOnly: true }`.
 */
export async function authenticate(request) {
  const { isPublic, editorsOnly } = request.routeOptions.config;
  if (isPublic || request.is404) return;
  const { database, clock } = request.server;
  const now = clock();
  const tokenHash = sha256(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
  const [session] = await findSession(database.db, { tokenHash });
  if (!session || session.expiresAt <= now) throw new ApiError(401, 'unauthorized', 'Sign in to continue');
  const { expiresAt, id, isEditor, timezone, createdAt } = session;
  if (!id) throw accountDeleted();
  if (editorsOnly && !isEditor) throw new ApiError(403, 'not_permitted', 'Not permitted');
  if (expiresAt < now + TOKEN_LIFE) {
    const renewed = { expiresAt: now + TOKEN_LIFE + RENEWAL_STEP };
    await database.write((trx) =>
      trx.updateTable('sessions').set(renewed).where('tokenHash', '=', tokenHash).execute(),
    );
  }
  request.user = { id, isEditor: Boolean(isEditor), timezone, createdAt, tokenHash };
}
