import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ANY_TIME, judgeAttempt, judgePractice, refillFact } from '../facts.js';
import { DAY, toIso } from '../time.js';
import { NOON, entriesOf, lessonOf, lessonQuiz, played } from './helpers.js';

const LESSON = lessonOf(3);
const { payload } = entriesOf(played(lessonQuiz(3), [true, false, true, true]))[0].item;
const { answers } = payload;
const judged = (changes, bounds = ANY_TIME) => judgeAttempt({ ...payload, ...changes }, LESSON, bounds);

test('the answers are graded afresh, and claimed scores are ignored', () => {
  const claims = { correctFirstTry: 3, xpReward: 999, answers: answers.map((each) => ({ ...each, isCorrect: true })) };
  const { fact } = judged(claims);
  assert.deepEqual([fact.state, fact.correctFirstTry, fact.total, fact.xpReward], ['completed', 2, 3, 10]);
});

test('a claim of abandoned stands, and one of completed needs every answer and review', () => {
  assert.equal(judged({ state: 'abandoned' }).fact.state, 'abandoned');
  assert.equal(judged({ answers: answers.slice(1) }).fact.state, 'abandoned');
  assert.equal(judged({ answers: answers.slice(0, 3) }).fact.state, 'abandoned');
  assert.equal(judged({ finishedAt: null }).fact.state, 'abandoned');
});

test('an unknown revision, an unknown question or two first answers are refused', () => {
  assert.deepEqual(judgeAttempt(payload, undefined, ANY_TIME), { refusal: 'unknown_revision' });
  assert.deepEqual(judged({ answers: [{ ...answers[0], questionId: 'other' }] }), { refusal: 'unknown_question' });
  assert.deepEqual(judged({ answers: [...answers, answers[0]] }), { refusal: 'repeated_answer' });
});

test('an attempt belongs to the date of its finish, at its own offset', () => {
  const dateAtOffset = (utcOffsetMinutes) => judged({ utcOffsetMinutes }).fact.date;
  assert.deepEqual([-721, -720, 719, 720].map(dateAtOffset), ['2027-03-09', '2027-03-10', '2027-03-10', '2027-03-11']);
});

test("times are held between the account's creation and now, before the date is taken", () => {
  const bounds = { earliest: NOON - DAY, latest: NOON + DAY };
  assert.equal(judged({ finishedAt: '1970-01-01T00:00:00Z' }, bounds).fact.date, '2027-03-09');
  assert.equal(judged({ finishedAt: '2099-01-01T00:00:00Z' }, bounds).fact.date, '2027-03-11');
  assert.equal(refillFact('id', { at: toIso(NOON + 9 * DAY) }, bounds).at, NOON + DAY);
});

test('a practice answer whose time ran out is wrong', () => {
  const { fact } = judgePractice({ answers: [{ ...answers[0], given: null }] }, () => LESSON, ANY_TIME);
  assert.equal(fact.answers[0].isCorrect, false);
});
