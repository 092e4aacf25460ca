import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lessonState } from '../rules/unlocking.js';
import { launchApp } from './app.js';
import { smallLesson } from './content.js';
import { answer, begin, finish, itemsIn, setScene } from './scene.js';
import { PORTAL_PAGE, noNetwork, replyOf } from './wire.js';

const losingReplies =
  (wire) =>
  (...request) =>
    wire(...request).then(noNetwork);
const changesIn = (values) => values.filter((value, index) => value !== values[index - 1]);

test('a result that is filed twice and sent twice is one attempt, paid once', async (t) => {
  const { app, phone, wire, lessons, serverWallet, shownXp } = await setScene(t);
  await finish(app, lessons[0]);
  await Promise.all([app.quit(), app.quit()]);
  assert.equal(app.view().waiting, 1);
  phone.send = losingReplies(wire);
  await assert.rejects(app.drain(), { code: 'offline' });
  phone.send = wire;
  await Promise.all([app.drain(), app.drain()]);
  const { xpTotal, diamonds } = await serverWallet();
  assert.deepEqual([xpTotal, diamonds, app.view().waiting], [15, 2, 0]);
  assert.deepEqual(changesIn(shownXp), [0, 15]);
});

test('a refused refill is told, and the attempt behind it is saved', async (t) => {
  const { app, newPhone, lessons, serverWallet, server } = await setScene(t);
  await finish(app, lessons[0], 20);
  await begin(app, lessons[0]);
  await answer(app, [false]);
  await app.quit();
  await app.drain();
  const other = await launchApp(await newPhone());
  await other.drain();
  server.time.now += 1000;
  await other.refill();
  await app.refill();
  await finish(app, lessons[1]);
  await other.drain();
  await app.drain();
  assert.deepEqual(app.notices, ['wallet not_enough_diamonds']);
  assert.deepEqual([app.view().waiting, app.view().setAside], [0, 0]);
  const { xpTotal, diamonds, hearts } = await serverWallet();
  assert.deepEqual([xpTotal, diamonds, hearts], [315, 2, 5]);
});

test("an unsent lesson counts for the sign-out's warning, and never reaches another account", async (t) => {
  const { app, phone, newPhone, server, lessons, serverWallet } = await setScene(t);
  await finish(app, lessons[0]);
  assert.equal(app.view().waiting, 1);
  await app.close();
  const stranger = await server.newLearner();
  const theirs = await launchApp({ ...(await newPhone(stranger)), disk: phone.disk });
  await theirs.drain();
  await app.drain();
  assert.deepEqual([theirs.view().wallet.xpTotal, theirs.view().records], [0, {}]);
  assert.deepEqual([(await stranger.get('/wallet')).body.xpTotal, (await serverWallet()).xpTotal], [0, 0]);
});

test("the rest of a split batch is not sent with the next account's token", async (t) => {
  const { app, phone, wire, server, lessons } = await setScene(t);
  const stranger = await server.newLearner();
  await finish(app, lessons[0], 2);
  phone.send = async () => {
    await app.close();
    Object.assign(phone, { token: stranger.token, send: wire });
    return replyOf(413, '');
  };
  await assert.rejects(app.drain(), { code: 'offline' });
  assert.equal((await stranger.get('/wallet')).body.xpTotal, 0);
});

test('with 100 XP on the server and 15 earned while it is fetched, 115 shows throughout', async (t) => {
  const { app, phone, wire, lessons, shownXp } = await setScene(t, { lessons: [smallLesson(3, 95), smallLesson()] });
  await finish(app, lessons[0]);
  await app.drain();
  phone.send = async (...request) => {
    const reply = await wire(...request);
    phone.send = wire;
    await finish(app, lessons[1]);
    await app.quit();
    return reply;
  };
  await app.drain();
  assert.deepEqual([changesIn(shownXp), app.view().waiting], [[0, 100, 115], 0]);
});

test('a passed lesson opens the next at once, and also on a cleared phone', async (t) => {
  const { app, newPhone, lessons } = await setScene(t);
  await finish(app, lessons[0]);
  assert.equal(lessonState(app.view().records, lessons, 1), 'open');
  await app.drain();
  const cleared = await launchApp(await newPhone());
  assert.equal(lessonState(cleared.view().records, lessons, 1), 'locked');
  await cleared.drain();
  assert.equal(lessonState(cleared.view().records, lessons, 1), 'open');
  assert.deepEqual(cleared.view(), app.view());
});

test('a portal, an outage, a rate limit and an expired token all keep the queue', async (t) => {
  const { app, phone, wire, lessons, serverWallet } = await setScene(t);
  await finish(app, lessons[0]);
  const replies = [
    [200, PORTAL_PAGE, 'offline'],
    [200, '{"results":[]}', 'offline'],
    [400, PORTAL_PAGE, 'offline'],
    [500, '{"code":"server_error"}', 'server_error'],
    [429, '{"code":"too_many_requests"}', 'too_many_requests'],
    [401, '{"code":"unauthorized"}', 'unauthorized'],
  ];
  for (const [status, text, code] of replies) {
    phone.send = async () => replyOf(status, text);
    await assert.rejects(app.drain(), { code });
    assert.equal(app.view().waiting, 1);
  }
  phone.send = wire;
  await app.drain();
  assert.deepEqual([(await serverWallet()).xpTotal, app.notices], [15, ['unauthorized']]);
});

test('a long queue goes in order, 50 at a time, and a lost reply changes nothing on show', async (t) => {
  const { app, phone, wire, server, lessons, shownXp, serverWallet } = await setScene(t);
  await finish(app, lessons[0], 120);
  server.time.now += 1000;
  const batches = [];
  phone.send = (...request) => (batches.push(itemsIn(request)) === 2 ? losingReplies(wire) : wire)(...request);
  shownXp.length = 0;
  await assert.rejects(app.drain(), { code: 'offline' });
  await app.drain();
  assert.deepEqual(
    batches.map(({ length }) => length),
    [50, 50, 50, 20],
  );
  const times = batches.toSpliced(1, 1).flatMap((items) => items.map(({ createdAt }) => createdAt));
  assert.deepEqual(times, times.toSorted());
  assert.deepEqual([changesIn(shownXp), (await serverWallet()).xpTotal], [[1800], 1800]);
});

test('an attempt that spoils its batch is set aside alone, and offered again at the next launch', async (t) => {
  const { app, phone, wire, lessons, serverWallet } = await setScene(t);
  for (const index of [0, 0, 1, 0, 0]) await finish(app, lessons[index]);
  const isSpoilt = (request) => itemsIn(request).some(({ payload }) => payload.lessonId === lessons[1].id);
  phone.send = async (...request) => (isSpoilt(request) ? replyOf(413, '<html></html>') : wire(...request));
  await app.drain();
  const { waiting, setAside, wallet } = app.view();
  assert.deepEqual([waiting, setAside, wallet.xpTotal, app.notices], [0, 1, 60, ['attempt too_large']]);

  const stillRefused = await launchApp(phone);
  await stillRefused.drain();
  assert.deepEqual([stillRefused.view().setAside, stillRefused.notices], [1, []]);
  phone.send = wire;
  await stillRefused.drain();
  assert.equal((await serverWallet()).xpTotal, 60);

  const relaunched = await launchApp(phone);
  await relaunched.drain();
  assert.deepEqual([relaunched.view().setAside, relaunched.view().wallet.xpTotal], [0, 75]);
});
