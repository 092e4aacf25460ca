import assert from 'node:assert/strict';

export const questionFields = (number) => ({
  type: 'single',
  prompt: `What is ${number} + 1?`,
  options: [`${number + 1}`, `${number + 2}`],
  correct: 0,
  explanation: 'Count on by one.',
});

/** The body of a reply that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status}: ${body.message}`);
  return body;
}

/** Creates a track, a subject, a lesson and its questions through the API, all drafts. */
export async function createDrafts(editor, questionCount = 3, trackTitle = 'Class 1') {
  const track = await ok(editor.post('/tracks', { kind: 'school', title: trackTitle }));
  const subject = await ok(editor.post('/subjects', { trackId: track.id, title: 'Sums' }));
  const lesson = await ok(editor.post('/lessons', { subjectId: subject.id, title: 'Adding one', difficulty: 'easy' }));
  const questions = [];
  for (let number = 0; number < questionCount; number++) {
    questions.push(await ok(editor.post('/questions', { lessonId: lesson.id, ...questionFields(number) })));
  }
  return { track, subject, lesson, questions };
}

export const publishWhole = (editor, lesson) =>
  editor.post(`/lessons/${lesson.id}/publish`, { withQuestions: true, withParents: true });

export const listed = async (editor, kind, parent) =>
  (await ok(editor.get(`/editor/${kind}?limit=500${parent ? `&parentId=${parent.id}` : ''}`))).items;
