import assert from 'node:assert/strict';

import { MAX_HEARTS } from '../../rules/hearts.js';
import { toIso } from '../../rules/time.js';
import { attemptItem, setWallet, sync } from '../../server/__tests__/content.js';
import { eventually } from './page.js';

const CHILDREN = { tracks: 'subjects', subjects: 'lessons', lessons: 'questions' };
const PARENT_FIELD = { subjects: 'trackId', lessons: 'subjectId', questions: 'lessonId' };

async function publishItem(editor, kind, { [CHILDREN[kind]]: children = [], format, ...fields }, parentId) {
  const made = await editor.post(`/${kind}`, { ...fields, ...(parentId && { [PARENT_FIELD[kind]]: parentId }) });
  assert.ok(made.body.id, JSON.stringify(made.body));
  for (const child of children) await publishItem(editor, CHILDREN[kind], child, made.body.id);
  assert.equal((await editor.post(`/${kind}/${made.body.id}/publish`)).body.status, 'published');
  return made.body.id;
}

/** Publishes a course through the editor's API, and gives `{ track, lessons, editor }` as the catalogue has them. */
export async function publishCourse(world, course) {
  const editor = await world.server.newEditor();
  const id = await publishItem(editor, 'tracks', course);
  const [track] = (await editor.get(`/catalogue?tracks=${id}`)).body.tracks;
  return { track, lessons: track.subjects.flatMap((subject) => subject.lessons), editor };
}

/**
 * Publishes `course` and opens Home for a new learner who follows it, once its lessons are on the phone.
 * `prepare(account, published)` runs before the phone opens; other options are those of `openPhone`.
 */
export async function openCourse(t, world, course, { prepare, ...options } = {}) {
  const published = await publishCourse(world, course);
  const account = await world.newAccount({ trackIds: [published.track.id] });
  await prepare?.(account, published);
  const page = await world.openPhone(t, { account, ...options });
  await waitForLessons(page, published.lessons.length);
  return { ...published, account, page };
}

/**
 * Options for `openCourse` that start the learner with these wallet fields. The server works Hearts out from facts, so
 * they are lost in an uploaded attempt, by review answers, which leave the review schedule alone.
 */
export const withWallet = (world, { hearts = MAX_HEARTS, ...fields }) => ({
  async prepare(account, { lessons: [lesson] }) {
    const now = Date.now();
    const loss = { questionId: lesson.questions[0].id, given: 5, isReview: true, answeredAt: toIso(now) };
    const answers = Array(MAX_HEARTS - hearts).fill(loss);
    if (answers.length) await sync(account, attemptItem(lesson, now, { state: 'abandoned', answers }));
    await setWallet(world.server.database, account.id, { diamonds: 0, ...fields });
  },
});

/** The keys in the page's storage. */
export const storedKeys = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('quiz-learning').onsuccess = ({ target: { result: database } }) => {
          database.transaction('values').objectStore('values').getAllKeys().onsuccess = ({ target }) => {
            database.close();
            resolve(target.result);
          };
        };
      }),
  );

export async function waitForLessons(page, count) {
  const held = async () => (await storedKeys(page)).filter((key) => key.startsWith('content:lesson:')).length;
  await eventually(async () => (await held()) >= count, true);
}

/** Some fields of the account's wallet, as the server has it. */
export async function walletFields(account, ...fields) {
  const { body } = await account.get('/wallet');
  return Object.fromEntries(fields.map((field) => [field, body[field]]));
}
