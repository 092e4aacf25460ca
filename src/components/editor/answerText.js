import { t } from '../../utils/i18n.js';

const LINES = {
  single: ({ options, correct }) =>
    options.map((option, index) => (index === correct ? t('editor.marked', { option }) : option)),
  truefalse: ({ correct }) => [t(`quiz.${correct}`)],
  typed: ({ correct, tiles }) => [...correct, ...(tiles ? [`${t('editor.fields.tiles')}: ${tiles.join(' | ')}`] : [])],
  match: ({ options, correct }) => options.map((left, index) => `${left} — ${correct[index]}`),
};

/** A question's options and key, a line each. */
export const answerText = (question) => LINES[question.type](question).join('\n');
