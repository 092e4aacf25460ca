import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toRomaji } from 'wanakana';

import { kanaFor, specialLettersOf, tilesOf } from '../../rules/arrangement.js';
import { finishedKana, kanaWhileTyping } from '../../rules/kana.js';
import { seededRandom } from '../../rules/random.js';
import { canBuildAnswer } from '../../rules/tiles.js';
import { comparableForm, isAccepted } from '../../rules/typed.js';
import { readStarterCourses } from '../../server/import/starterCourses.js';

/** By the way of entry that the question opens with. Only a course taught in Bangla counts on a Bangla keyboard. */
function canEnter(question, languageCode) {
  const kana = kanaFor(question, languageCode);
  const tiles = tilesOf(question, [], seededRandom(1));
  if (question.tiles || (tiles && !kana)) return canBuildAnswer({ ...question, tiles });
  const typeKey = (text, key) => kanaWhileTyping(text + key, kana);
  const inKana = (answer) => finishedKana([...toRomaji(answer)].reduce(typeKey, ''), kana);
  if (kana)
    return question.correct.some((answer) => !/[\u3400-\u9fff]/.test(answer) && isAccepted(question, inKana(answer)));
  const bangla = !languageCode || languageCode === 'en' ? '\\u0980-\\u09ff।' : '';
  const typable = new RegExp(`^[ -~${bangla}${specialLettersOf(languageCode, [question]).join('')}]+$`, 'i');
  return question.correct.some((answer) => typable.test(comparableForm(answer, question.exact)));
}

for (const { name, course } of await readStarterCourses()) {
  test(`every typed answer of ${name} can be entered`, () => {
    const questions = course.subjects.flatMap(({ lessons }) => lessons.flatMap((lesson) => lesson.questions));
    const stuck = questions.filter((question) => question.type === 'typed' && !canEnter(question, course.languageCode));
    assert.deepEqual(stuck, []);
  });
}
