import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';

import { MINUTE } from '../../../rules/time.js';
import { runCli, serverFor } from '../../__tests__/helpers.js';
import { issueResetCode } from '../reset.js';

const email = 'mitu@example.com';
const OLD = { email, password: 'the old password' };
const NEW = { email, password: 'the new password' };

async function setUp(t, options) {
  const server = await serverFor(t, options);
  const { token } = (await server.guest.post('/auth/signup', OLD)).body;
  const confirm = async (code) => (await server.guest.post('/auth/reset/confirm', { ...NEW, code })).body.code ?? 'ok';
  return { ...server, token, confirm, issue: () => issueResetCode(server.database, email, server.time.now) };
}

async function setUpWithMail(t, smtpOptions) {
  const inbox = new EventEmitter();
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
      inbox.emit('mail', mails.at(-1));
    },
    ...smtpOptions,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const logs = [];
  const server = await setUp(t, {
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, LOG_LEVEL: 'info' },
    logStream: { write: (line) => logs.push(line) },
  });
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  return { ...server, inbox, mails, logs };
}

test('a mailed code sets the password once, ends every sign-in, and no secret reaches the log', async (t) => {
  const { app, guest, clientFor, token, confirm, inbox, mails, logs } = await setUpWithMail(t);
  const arrival = once(inbox, 'mail');
  const unknown = await guest.post('/auth/reset', { email: 'nobody@example.com' });
  const known = await guest.post('/auth/reset', { email: 'Mitu@example.com' });
  assert.deepEqual([known.body, unknown.body], [{ delivery: 'email' }, { delivery: 'email' }]);
  const [{ source }] = await arrival;
  const [, code] = /code is (\d{8})/.exec(source);

  assert.deepEqual([await confirm(code), await confirm(code)], ['ok', 'wrong_code']);
  assert.equal((await clientFor(token).get('/profile')).body.code, 'unauthorized');
  assert.equal((await guest.post('/auth/signin', OLD)).status, 401);
  const signedIn = await guest.post('/auth/signin', NEW);
  assert.equal((await clientFor(signedIn.body.token).get('/wallet')).status, 200);
  await guest.post('/auth/signin', `{"password":"${NEW.password}",`, { 'content-type': 'application/json' });

  await app.close();
  assert.deepEqual(
    mails.map(({ to }) => to),
    [[email]],
  );
  const log = logs.join('');
  assert.match(log, /auth\/reset\/confirm/);
  for (const secret of [OLD.password, NEW.password, code, token, signedIn.body.token]) assert.ok(!log.includes(secret));
});

test('a mail fault goes to the log and not to the caller, and an address gets at most five mails', async (t) => {
  const onRcptTo = (address, session, done) => done(new Error('Mailbox full'));
  const { app, guest, logs } = await setUpWithMail(t, { onRcptTo });
  const statuses = [];
  while (statuses.length < 6) statuses.push((await guest.post('/auth/reset', { email })).status);
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
  await app.close();
  assert.equal(logs.filter((line) => /not mailed.*Mailbox full/.test(line)).length, 5);
});

test("with no mail server, the operator's code works and asking again does not spoil it", async (t) => {
  const { guest, env, confirm } = await setUp(t, { now: Date.now() });
  const { stdout } = await runCli(['reset-code', email], env);
  assert.deepEqual((await guest.post('/auth/reset', { email })).body, { delivery: 'operator' });
  assert.equal(await confirm(stdout.trim().split('\n').at(-1)), 'ok');
  assert.equal((await runCli(['reset-code', 'nobody@example.com'], env)).status, 1);
});

test('a code allows five tries and lasts 15 minutes', async (t) => {
  const { time, issue, confirm } = await setUp(t);
  async function tryAfter(wrongTries, wait = 0) {
    const code = await issue();
    await Promise.all(Array.from({ length: wrongTries }, () => confirm('wrong')));
    time.now += wait;
    return confirm(code);
  }
  assert.equal(await tryAfter(5), 'wrong_code');
  assert.equal(await tryAfter(0, 15 * MINUTE), 'wrong_code');
  assert.equal(await tryAfter(4, 14 * MINUTE), 'ok');
});

test('a code sent twice at once works once, and may be typed in Bangla digits', async (t) => {
  const { issue, confirm } = await setUp(t);
  const code = (await issue()).replace(/\d/g, (digit) => '০১২৩৪৫৬৭৮৯'[digit]);
  assert.deepEqual((await Promise.all([confirm(code), confirm(code)])).sort(), ['ok', 'wrong_code']);
});
