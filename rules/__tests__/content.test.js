import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { emailProblems, needsOnboarding, normalEmail, passwordProblems, profileProblems } from '../account.js';
import { PROBLEMS_OF, QUESTION_TYPES, lessonPublishProblems, questionPublishProblems } from '../content.js';
import { messageOf } from '../problems.js';
import { holds, questionOf, typedOf } from './helpers.js';

const named = (problems) => problems.map(({ field, code }) => `${field} ${code}`).join();
const ofQuestion = (fields) => named(PROBLEMS_OF.questions(questionOf(fields)));
const ofMatch = (options, correct) => ofQuestion({ type: 'match', options, correct });

test('options that differ only by a space are refused, and by letter case accepted', () => {
  assert.equal(ofQuestion({ options: ['Dhaka', 'Dhaka '] }), 'options repeated_entry');
  assert.equal(ofQuestion({ options: ['café', 'cafe\u0301'] }), 'options repeated_entry');
  assert.equal(ofQuestion({ options: ['Co', 'CO'] }), '');
});

test('a single choice has 2–6 options and exactly one correct', () => {
  assert.equal(ofQuestion({ options: ['a'] }), 'options count');
  assert.equal(ofQuestion({ options: [...'abcdef'], correct: 5 }), '');
  assert.equal(ofQuestion({ options: [...'abcdefg'] }), 'options count');
  assert.equal(ofQuestion({ options: ['a', '\u200b'] }), 'options empty_entry');
  for (const correct of [-1, 2, 0.5, '0', [0, 1], null]) assert.equal(ofQuestion({ correct }), 'correct one_correct');
});

test('a match has 2–6 pairs, whose left sides differ and whose right sides may repeat', () => {
  assert.equal(ofMatch(['Hund', 'Tisch', 'Katze'], ['der', 'der', 'die']), '');
  assert.equal(ofMatch(['Hund', 'Hund'], ['der', 'die']), 'options repeated_entry');
  assert.equal(ofMatch(['Hund', 'Katze'], ['der']), 'correct unpaired');
  assert.equal(ofMatch(['Hund', 'Tisch'], ['der', 'der']), 'correct one_right_side');
  assert.equal(ofMatch([...'abcdefg'], [...'abcdefg']), 'options count,correct count');
});

test('a typed question needs an answer that fits the field, and tiles that can spell it', () => {
  assert.equal(ofQuestion(typedOf([])), 'correct count');
  assert.equal(ofQuestion(typedOf(['a'.repeat(201)])), 'correct length');
  assert.equal(ofQuestion(typedOf(['I am'], { tiles: ['am', 'is', 'I'] })), '');
  assert.equal(ofQuestion(typedOf(['I am'], { tiles: ['is', 'I'] })), 'tiles tiles_miss_answer');
});

test('the search for a tile order gives up on 16 tiles that fit anywhere', () => {
  const tiles = [...'.,!?।。؟¿¡、'].concat('..', '!!', '??', '?!', '!?', '...');
  assert.equal(ofQuestion(typedOf(['unreachable'], { tiles })), 'tiles tiles_miss_answer');
});

test('a title has 1–80 characters that a database can store', () => {
  const ofTitle = (title) => named(PROBLEMS_OF.subjects({ title }));
  assert.deepEqual([' ', 'a', '😀'.repeat(80), 'a'.repeat(81), 'a\0', '\ud83d'].map(ofTitle), [
    'title required',
    '',
    '',
    'title length',
    'title unreadable_text',
    'title unreadable_text',
  ]);
});

test('a track and a lesson are checked field by field', () => {
  assert.equal(named(PROBLEMS_OF.tracks({ kind: 'language', title: 'Português', languageCode: 'pt-BR' })), '');
  assert.equal(
    named(PROBLEMS_OF.tracks({ kind: 'hobby', title: 'French', languageCode: 'French' })),
    'kind not_allowed,languageCode language_code',
  );
  assert.equal(
    named(PROBLEMS_OF.lessons({ title: 'Speed', difficulty: 'tough', xpReward: 1.5 })),
    'difficulty not_allowed,xpReward whole_number',
  );
});

test('publishing needs an explanation, and 3 published questions', () => {
  assert.equal(ofQuestion({ explanation: '' }), '');
  assert.equal(named(questionPublishProblems({ explanation: ' ' })), 'explanation explanation_required');
  assert.deepEqual(lessonPublishProblems(2).map(messageOf), ['At least 3 published questions']);
  assert.deepEqual(lessonPublishProblems(3), []);
});

test('any JSON in a question gives worded problems, and never a crash', () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.array(fc.string(), { maxLength: 3 }));
  const fields = { prompt: value, options: value, correct: value, tiles: value, listen: value };
  holds(fc.record({ type: fc.constantFrom(...QUESTION_TYPES, 'toString'), ...fields }), (question) => {
    for (const problem of PROBLEMS_OF.questions(question)) assert.match(messageOf(problem), /^[A-Z](?!.*undefined)/);
  });
});

test('an e-mail address ignores case and outer spaces, and is one address', () => {
  assert.equal(normalEmail(' Learner@Example.COM '), 'learner@example.com');
  assert.deepEqual(emailProblems(' Learner@Example.COM '), []);
  for (const email of ['learner', 'a@b', 'a@b..c', 'a@b.c,d@e.f', 'a@b.c\nBcc: d']) {
    assert.equal(named(emailProblems(email)), 'email email');
  }
});

test('a password has 8–128 characters, spaces included', () => {
  const isFine = (length) => !passwordProblems(' '.repeat(length)).length;
  assert.deepEqual([7, 8, 128, 129].map(isFine), [false, true, true, false]);
});

test('a profile change is checked in the fields that it has', () => {
  assert.deepEqual(profileProblems({ displayName: 'মা', dailyGoalXp: 50, reminderTime: null }), []);
  assert.equal(
    named(profileProblems({ displayName: ' a ', dailyGoalXp: 25, reminderTime: '24:00' })),
    'displayName length,dailyGoalXp not_allowed,reminderTime time_of_day',
  );
  assert.equal(needsOnboarding({ displayName: '' }), true);
});
