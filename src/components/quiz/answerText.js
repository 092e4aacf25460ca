import { isRightPair } from '../../../rules/grading.js';
import { t } from '../../utils/i18n.js';

/** An answer as course text. Of a match it gives the pairs that `given` has wrong, a line each. */
function answerText(question, answer, given) {
  if (answer === null) return t('quiz.noAnswer');
  switch (question.type) {
    case 'single':
      return question.options[answer];
    case 'truefalse':
      return t(`quiz.${answer}`);
    case 'typed':
      return answer;
    default:
      return question.options
        .flatMap((left, index) =>
          isRightPair(question, index, given?.[index]) ? [] : `${left} ↔\ufe0e ${answer[index]}`,
        )
        .join('\n');
  }
}

export const givenText = (question, given) => answerText(question, given, given);

export const rightText = (question, given) =>
  answerText(question, question.type === 'typed' ? question.correct[0] : question.correct, given);
