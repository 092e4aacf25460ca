import { profileProblems } from '../../rules/account.js';
import { refuseProblems } from '../errors.js';
import { DONE } from '../http/schemas.js';
import { deleteAccount, exportAccount } from './accountData.js';
import { PROFILE, PROFILE_CHANGES, changeProfile, readProfile } from './profile.js';
import { signOut } from './signIn.js';

const EXPORTS_PER_MINUTE = 10;

export async function accountRoutes(app) {
  const { database, clock } = app;

  app.get('/profile', { schema: { summary: 'Read the profile', response: { 200: PROFILE } } }, ({ user }) =>
    readProfile(database.db, user.id),
  );

  app.patch(
    '/profile',
    { schema: { summary: 'Change the profile', body: PROFILE_CHANGES, response: { 200: PROFILE } } },
    async ({ user, body }) => {
      refuseProblems(profileProblems(body));
      return database.write((trx) => changeProfile(trx, user.id, body));
    },
  );

  app.post('/auth/signout', { schema: { summary: 'End this sign-in', response: { 200: DONE } } }, async ({ user }) => {
    await signOut(database, user.tokenHash);
    return { ok: true };
  });

  app.get(
    '/account/export',
    {
      config: { rateLimit: { max: EXPORTS_PER_MINUTE, keyGenerator: ({ user }) => user.id } },
      schema: { summary: 'Everything stored about the learner' },
    },
    ({ user }) => exportAccount(database, user, clock()),
  );

  app.delete('/account', { schema: { summary: 'Delete the account', response: { 200: DONE } } }, async ({ user }) => {
    await deleteAccount(database, user.id);
    return { ok: true };
  });
}
