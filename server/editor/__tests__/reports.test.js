import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { seedTrack, syncItem } from '../../__tests__/content.js';
import { startServer } from '../../__tests__/helpers.js';
import { ok } from './drafts.js';

const server = await startServer();
after(server.close);

test('editors see reported questions, the most reported first and with no names, until they resolve them', async () => {
  const editor = await server.newEditor();
  const [lesson] = (await seedTrack(server.database)).lessons;
  const [once, thrice] = lesson.questions;
  for (const [{ id }, reason] of [
    [once, 'other'],
    [thrice, 'typo'],
    [thrice, 'typo'],
    [thrice, 'unclear'],
  ]) {
    const learner = await server.newLearner();
    await ok(learner.post('/sync', { items: [syncItem('report', { questionId: id, reason }, server.time.now)] }));
  }

  const { reports, total } = await ok(editor.get('/editor/reports'));
  assert.equal(total, 2);
  assert.deepEqual(reports[0], {
    questionId: thrice.id,
    lessonId: lesson.id,
    lessonTitle: lesson.title,
    prompt: thrice.prompt,
    count: 3,
    reasons: { typo: 2, unclear: 1 },
    lastReportedAt: new Date(server.time.now).toISOString(),
  });

  await ok(editor.delete(`/questions/${thrice.id}/reports`));
  const left = await ok(editor.get('/editor/reports'));
  assert.deepEqual([left.total, left.reports[0].questionId], [1, once.id]);
});
