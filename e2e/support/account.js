import { randomUUID } from 'node:crypto';

import { tap } from './page.js';

export const PASSWORD = 'the first password';

/** An account with a real password, as an API client with its `email`, `token` and `profile`. */
export async function signUp({ server }, changes = { displayName: 'Mina' }) {
  const email = `${randomUUID()}@example.com`;
  const { token } = (await server.guest.post('/auth/signup', { email, password: PASSWORD })).body;
  const client = server.clientFor(token);
  return { ...client, email, token, profile: (await client.patch('/profile', changes)).body };
}

export const field = (page, name) => page.getByLabel(name, { exact: true });

/** Fills in the sign-in form that is on screen, and sends it. */
export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}
