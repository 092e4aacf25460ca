/** A row of `questions`, whole or in part, with its JSON and booleans read. */
export const questionOfRow = (row) => ({
  ...row,
  options: JSON.parse(row.options),
  correct: JSON.parse(row.correct),
  keepOrder: Boolean(row.keepOrder),
  exact: Boolean(row.exact),
  hear: Boolean(row.hear),
  tiles: JSON.parse(row.tiles),
});

/** A whole question as `questions` stores it. */
export const rowOfQuestion = (question) => ({
  ...question,
  options: JSON.stringify(question.options),
  correct: JSON.stringify(question.correct),
  keepOrder: Number(question.keepOrder),
  exact: Number(question.exact),
  hear: Number(question.hear),
  tiles: question.tiles ? JSON.stringify(question.tiles) : null,
});
