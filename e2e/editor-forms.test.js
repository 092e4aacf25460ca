import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDrafts, ok } from '../server/editor/__tests__/drafts.js';
import { choose, field, fill, openEditor, openRows, save, tapInSheet } from './support/editing.js';
import { assertAccessible, button, see, tap } from './support/page.js';
import { useWorld } from './support/world.js';

const world = useWorld();

/** An editor with a question's form open, and a colleague who can `edit` and `read` the same question. */
async function openQuestion(t, trackTitle) {
  const colleague = await world.server.newEditor();
  const [question] = (await createDrafts(colleague, 1, trackTitle)).questions;
  const { page } = await openEditor(world, t);
  await openRows(page, trackTitle, 'Sums', 'Adding one', question.prompt);
  await field(page, 'Question').waitFor();
  const path = `/questions/${question.id}`;
  return { page, question, edit: (fields) => ok(colleague.patch(path, fields)), read: () => ok(colleague.get(path)) };
}

test('problems show beside their fields, and the key follows its option when another is removed', async (t) => {
  const { page, read } = await openQuestion(t, 'Checked');
  await tap(page, 'Add an option');
  await fill(page, { Question: ' ', 'Option 1': 'Dhaka', 'Option 2': 'Dhaka ', 'Option 3': 'Khulna' });
  await choose(page, 'Option 3 is correct');
  await tap(page, 'Save');
  await see(page.getByRole('group', { name: 'Options' }), 'Two entries are the same');
  assert.equal(await field(page, 'Question').getAttribute('aria-invalid'), 'true');
  await assertAccessible(page, 'Form with problems');

  await choose(page, 'Match pairs');
  await choose(page, 'Single choice');
  await fill(page, { Question: 'Which is in the south-west?' });
  await tap(page, 'Remove Option 1');
  await save(page, 'Add a question');
  await see(page, 'Which is in the south-west?');
  const { options, correct } = await read();
  assert.deepEqual([options, correct], [['Dhaka', 'Khulna'], 1]);
});

test("leaving a changed form asks first, by the header, the browser's Back or a reload", async (t) => {
  const { page, question, read } = await openQuestion(t, 'Guarded');
  await fill(page, { Question: 'Half typed' });
  await tap(page, 'Back');
  await assertAccessible(page, 'Leave sheet');
  await tapInSheet(page, 'Keep editing');

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.evaluate(() => void setTimeout(() => location.reload())),
  ]);
  await dialog.dismiss();
  assert.equal(await field(page, 'Question').inputValue(), 'Half typed');

  await page.evaluate(() => history.back());
  await tapInSheet(page, 'Discard changes');
  await button(page, 'Add a question').waitFor();
  assert.deepEqual(await read(), question);
});

test('a failed save keeps the text, and can be tried again', async (t) => {
  const { page, read } = await openQuestion(t, 'Offline');
  await fill(page, { Explanation: 'Written on the train.' });
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await see(page, /^Not saved.*Offline/);
  await page.context().setOffline(false);
  await save(page, 'Add a question');
  assert.equal((await read()).explanation, 'Written on the train.');
});

test("two editors' changes to different fields are both kept", async (t) => {
  const { page, edit, read } = await openQuestion(t, 'Merged');
  await fill(page, { Explanation: 'Mine.' });
  await edit({ prompt: 'Theirs?' });
  await tap(page, 'Save');
  await see(page, /Someone else changed: Question\./);
  assert.equal(await field(page, 'Question').inputValue(), 'Theirs?');
  await save(page, 'Add a question');
  const { prompt, explanation } = await read();
  assert.deepEqual([prompt, explanation], ['Theirs?', 'Mine.']);
});

for (const [choice, key] of [
  ['Keep mine', '2'],
  ['Use theirs', 'one'],
]) {
  test(`when two editors change the same answer, both are shown and "${choice}" decides`, async (t) => {
    const { page, edit, read } = await openQuestion(t, choice);
    await choose(page, 'Option 2 is correct');
    await fill(page, { Explanation: 'Mine.' });
    const theirs = await edit({ options: ['one', 'two'] });
    await tap(page, 'Save');
    await see(page, /one ✓ correct/);
    await see(page, /2 ✓ correct/);
    await assertAccessible(page, 'Conflict sheet');
    assert.deepEqual(await read(), theirs);
    await tapInSheet(page, choice);
    await save(page, 'Add a question');
    const { options, correct, explanation } = await read();
    assert.deepEqual([options[correct], explanation], [key, 'Mine.']);
  });
}
