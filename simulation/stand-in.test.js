import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE, toIso } from '../rules/time.js';
import { startServer } from '../server/__tests__/helpers.js';
import { grantEditor } from '../server/accounts/users.js';
import { WORD_RECORD, createStandIn, dictionaryStandIn } from '../src/__tests__/standIn.js';
import { createClient } from '../src/services/client.js';
import { answerTo, smallLesson } from './content.js';
import { createDice } from './dice.js';
import { wireTo } from './wire.js';

const CREDENTIALS = { email: ' Learner@Example.com', password: 'a long password' };

// Each side makes its own ids, tokens, hashes and cursors. An id is compared by the order in which it first appears.
function comparable(replies) {
  const ids = [];
  const numbered = (id) => `#${ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1}`;
  const sorted = (value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value;
  const text = JSON.stringify(replies, (key, value) =>
    ['token', 'hash', 'cursor'].includes(key) ? '' : sorted(value),
  );
  return JSON.parse(text.replace(/[\da-f-]{36}/g, numbered));
}

async function publishLesson(call, record) {
  const track = await call('POST', '/tracks', { kind: 'language', title: 'French', languageCode: 'fr' });
  const subject = await call('POST', '/subjects', { trackId: track.id, title: 'Words' });
  const { questions, ...fields } = smallLesson(4, 20);
  const lesson = await call('POST', '/lessons', { subjectId: subject.id, ...fields });
  await record('POST', `/lessons/${lesson.id}/publish`);
  for (const question of questions) {
    const { id } = await call('POST', '/questions', { lessonId: lesson.id, options: [], ...question });
    await call('POST', `/questions/${id}/publish`);
  }
  for (const path of [`/lessons/${lesson.id}`, `/subjects/${subject.id}`, `/tracks/${track.id}`]) {
    await call('POST', `${path}/publish`);
  }
  return { trackId: track.id, lessonId: lesson.id };
}

/** One learner's visit, from sign-up to deletion, as the list of its replies. */
async function visit({ send, time, makeEditor }) {
  const { newId } = createDice(1);
  const replies = [];
  let token = null;
  const call = createClient({ baseUrl: '', getToken: () => token, onUnauthorized: () => {}, send });
  async function record(method, path, body) {
    const reply = await call(method, path, body).catch(({ status, code }) => ({ status, code }));
    replies.push([method, path, reply]);
    return reply;
  }
  const item = (table, payload) => ({ id: newId(), table, payload, createdAt: toIso(time.now) });

  await record('GET', '/health');
  await record('GET', '/wallet');
  await record('POST', '/auth/signup', { ...CREDENTIALS, password: 'short' });
  await record('POST', '/auth/signup', CREDENTIALS);
  await record('POST', '/auth/signup', CREDENTIALS);
  await record('POST', '/auth/signin', { ...CREDENTIALS, password: 'not the password' });
  await record('POST', '/auth/reset', { email: CREDENTIALS.email });
  ({ token } = await record('POST', '/auth/signin', CREDENTIALS));
  await record('POST', '/tracks', { kind: 'exam', title: 'BCS' });
  await makeEditor();
  const { trackId, lessonId } = await publishLesson(call, record);
  await record('PATCH', '/profile', { dailyGoalXp: 25 });
  await record('PATCH', '/profile', { displayName: 'Mita', followedTrackIds: [trackId], timezone: 'Asia/Dhaka' });
  await record('GET', '/tracks');
  await record('GET', `/catalogue?tracks=${trackId}`);
  const { tracks } = await record('POST', '/catalogue/outline', { tracks: [trackId], have: [] });
  await record('POST', '/catalogue/outline', { tracks: [trackId], have: [tracks[0].subjects[0].pages[0].hash] });
  const [{ revision, questions }] = (await record('POST', '/catalogue/lessons', { ids: [lessonId] })).lessons;

  function attempt(changes) {
    const at = toIso(time.now);
    const answer = (isRight, isReview) => (q) => ({
      questionId: q.id,
      given: answerTo(q, isRight),
      isReview,
      answeredAt: at,
    });
    const answers = [
      answer(false, false)(questions[0]),
      ...questions.slice(1).map(answer(true, false)),
      answer(true, true)(questions[0]),
    ];
    const when = { startedAt: at, finishedAt: at, utcOffsetMinutes: 360 };
    return item('attempt', {
      id: newId(),
      lessonId,
      revision,
      state: 'completed',
      dailyGoalXp: 10,
      answers,
      ...when,
      ...changes,
    });
  }

  await record('POST', '/wallet/refill', {});
  for (let day = 0; day < 5; day++) {
    time.now += DAY;
    const played = attempt();
    await record('POST', '/sync', { items: [played, played, { ...played, id: newId() }, attempt({ revision: 9 })] });
  }
  time.now += MINUTE;
  const answers = [{ questionId: questions[1].id, lessonId, revision, given: null, answeredAt: toIso(time.now) }];
  const items = [
    item('wallet', { action: 'refill', at: toIso(time.now) }),
    item('practice', { id: newId(), utcOffsetMinutes: 360, answers }),
    item('profile', { reminderTime: '19:30' }),
    item('report', { questionId: questions[0].id, reason: 'typo' }),
    attempt({ state: 'abandoned' }),
  ];
  await record('POST', '/sync', { items, since: '' });
  time.now += 2 * DAY;
  await record('GET', '/progress?since=');
  await record('GET', '/wallet');
  await record('DELETE', '/account');
  await record('GET', '/profile');
  await record('POST', '/auth/signin', CREDENTIALS);
  return comparable(replies);
}

test('the stand-in and the real server give the same replies', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const time = { ...server.time };
  const standIn = createStandIn({ clock: () => time.now });
  const grant = () => grantEditor(server.database, 'learner@example.com');
  const real = await visit({ send: wireTo(server), time: server.time, makeEditor: grant });
  const fake = await visit({ send: standIn.fetch, time, makeEditor: () => (standIn.users[0].profile.isEditor = true) });
  assert.deepEqual(fake, real);
});

test('the stand-in can be slow, offline or refusing', async () => {
  const { fetch: send, switches } = createStandIn();
  const call = createClient({ baseUrl: 'https://quiz.example', getToken: () => null, send });
  const signUp = (options) => call('POST', '/auth/signup', CREDENTIALS, options);
  switches.delay = MINUTE;
  await assert.rejects(signUp({ timeout: 1 }), { code: 'offline' });
  Object.assign(switches, { delay: 1, offline: true });
  await assert.rejects(signUp(), { code: 'offline' });
  Object.assign(switches, { offline: false, refusal: { status: 429, code: 'too_many_requests' } });
  await assert.rejects(signUp(), { status: 429, code: 'too_many_requests' });
  switches.refusal = null;
  assert.equal((await signUp()).profile.email, 'learner@example.com');
});

test("the dictionary's stand-in gives a record, null or an error", async () => {
  assert.equal(await dictionaryStandIn()('resilient'), WORD_RECORD);
  assert.equal(await dictionaryStandIn(null)('asdf'), null);
  await assert.rejects(dictionaryStandIn(new Error('No network'))('resilient'), /No network/);
});
