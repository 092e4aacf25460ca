import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDrafts, ok, publishWhole } from '../server/editor/__tests__/drafts.js';
import { fill, openEditor, openRows, save } from './support/editing.js';
import { assertAccessible, eventually, see, tap } from './support/page.js';
import { check, goOn, startNextLesson } from './support/play.js';
import { useWorld } from './support/world.js';

const world = useWorld();

test("a learner's report reaches the editors, opens its question and is resolved", async (t) => {
  const staff = await world.server.newEditor();
  const { track, lesson, questions } = await createDrafts(staff);
  await ok(publishWhole(staff, lesson));
  const phone = await world.openPhone(t, { account: await world.newAccount({ trackIds: [track.id] }) });
  await startNextLesson(phone);
  await check(phone, questions[0]);
  await tap(phone, 'Report this question');
  await tap(phone, 'The question is unclear');
  await eventually(async () => (await ok(staff.get('/editor/reports'))).total, 1);

  const { page } = await openEditor(world, t);
  await tap(page, 'Reports');
  await see(page, /The question is unclear \(1\)/);
  await assertAccessible(page, 'Reports');
  await openRows(page, questions[0].prompt);
  await fill(page, { Question: 'What comes after 0?' });
  await save(page, 'Mark as resolved');
  await see(page, 'What comes after 0?');
  await tap(page, 'Mark as resolved');
  await see(page, 'No reports');
});

test('HTML and script links in any field show as text, and notes load nothing', async (t) => {
  const tag = (name) => `<img src=x onerror="window.ran='${name}'">`;
  const notes = [
    tag('notes'),
    '<script>window.ran = 1</script>',
    '[Tap](javascript:window.ran=1)',
    '![Picture](https://pictures.invalid/a.png)',
    '<https://pages.invalid/>',
    '<iframe src="https://pages.invalid/"></iframe>',
  ];
  const staff = await world.server.newEditor();
  const { track, subject, lesson } = await createDrafts(staff, 0, tag('track'));
  await ok(staff.patch(`/subjects/${subject.id}`, { title: tag('subject') }));
  await ok(staff.patch(`/lessons/${lesson.id}`, { title: tag('lesson'), notes: notes.join('\n\n') }));
  const questions = [];
  for (const answers of [
    { type: 'single', options: [tag('option'), notes[2]], correct: 0 },
    { type: 'match', options: [tag('left'), 'b'], correct: [tag('right'), 'd'] },
    { type: 'typed', options: [], correct: [tag('answer')] },
  ]) {
    const texts = { prompt: tag(answers.type), explanation: tag('explanation') };
    questions.push(await ok(staff.post('/questions', { lessonId: lesson.id, ...texts, ...answers })));
  }
  await ok(publishWhole(staff, lesson));

  // With the page's own policy switched off, only the app stands in the way.
  const account = await world.newAccount({ trackIds: [track.id] });
  const phone = await world.openPhone(t, { account, bypassCSP: true });
  const assertInert = async (page, ...texts) => {
    for (const shown of texts) await see(page, shown);
    assert.equal(await page.locator('#root :is(img, script, iframe, a[href])').count(), 0);
    assert.equal(await page.evaluate(() => window.ran), undefined);
  };
  await assertInert(phone, tag('track'));
  await openRows(phone, tag('track'));
  await assertInert(phone, tag('subject'), tag('lesson'));
  await tap(phone, /'lesson'.*Open/);
  await assertInert(phone, ...notes);
  await tap(phone, 'Start');
  for (const question of questions) {
    await check(phone, question);
    await assertInert(phone, question.prompt, question.explanation);
    await goOn(phone);
  }

  const { page } = await openEditor(world, t, { bypassCSP: true });
  await openRows(page, tag('track'), tag('subject'), tag('lesson'));
  await tap(page, 'Edit lesson');
  await tap(page, 'See the notes as a learner does');
  await assertInert(page, ...notes);
});
