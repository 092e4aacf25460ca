import { z } from 'zod';

import { emailProblems, passwordProblems } from '../../rules/account.js';
import { refuseProblems } from '../errors.js';
import { DONE } from '../http/schemas.js';
import { PROFILE } from './profile.js';
import { openResetMail } from './resetMail.js';
import { confirmReset } from './reset.js';
import { signIn, signUp } from './signIn.js';
import { countTry } from './throttle.js';

const BODY_LIMIT = 16 * 1024;
const CREDENTIALS = z.object({ email: z.string(), password: z.string() });
const SIGNED_IN = z.object({ token: z.string(), profile: PROFILE });

const checkNewCredentials = ({ email, password }) =>
  refuseProblems([...emailProblems(email), ...passwordProblems(password)]);

/** The routes that need no token. They share one loose limit for each IP address, since a whole school may have one. */
export async function authRoutes(app) {
  const { database, clock, settings } = app;
  const mailCode = settings.smtpUrl && (await openResetMail(app));
  app.addHook('onRequest', app.rateLimit({ max: settings.authRequestsPerMinute }));

  const open = (summary, body, reply) => ({
    config: { isPublic: true },
    bodyLimit: BODY_LIMIT,
    schema: { summary, body, response: { 200: reply } },
  });

  app.post('/auth/signup', open('Make an account and sign in', CREDENTIALS, SIGNED_IN), async ({ body }) => {
    checkNewCredentials(body);
    return signUp(database, body, clock());
  });

  app.post('/auth/signin', open('Sign in', CREDENTIALS, SIGNED_IN), async ({ body }) => {
    refuseProblems(emailProblems(body.email));
    return signIn(database, body, clock());
  });

  const delivery = z.object({ delivery: z.enum(['email', 'operator']) });
  app.post(
    '/auth/reset',
    open('Ask for a reset code', CREDENTIALS.pick({ email: true }), delivery),
    async ({ body }) => {
      refuseProblems(emailProblems(body.email));
      if (!mailCode) return { delivery: 'operator' };
      await countTry(database, 'reset', body.email, clock());
      mailCode(body.email);
      return { delivery: 'email' };
    },
  );

  const confirmation = CREDENTIALS.extend({ code: z.string() });
  app.post(
    '/auth/reset/confirm',
    open('Set a new password with a reset code', confirmation, DONE),
    async ({ body }) => {
      checkNewCredentials(body);
      await confirmReset(database, body, clock());
      return { ok: true };
    },
  );
}
