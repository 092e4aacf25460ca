import { plainText } from '../../../rules/markup.js';
import { errorText, problemText, t } from '../../utils/i18n.js';

const NAME_LENGTH = 140;

/** What a list calls an item. */
export function nameOf({ title, prompt }) {
  const letters = [...(title ?? plainText(prompt).replace(/\s+/g, ' '))];
  return letters.slice(0, NAME_LENGTH).join('') + (letters.length > NAME_LENGTH ? '…' : '');
}

export const fieldNames = (fields) => fields.map((field) => t(`editor.fields.${field}`)).join(', ');

/** A problem with an imported file or one of its rows. */
export function importProblemText(problem) {
  const { code, field, role = '', missing = [], reading, readings = [reading] } = problem;
  if (field) return `${fieldNames([field])}: ${problemText([problem], field)}`;
  const [roleName, place] = role.split(' ');
  const roleText = (name) => t(`importer.roles.${name}`, { number: Number(place) });
  return t(`importer.problems.${code}`, {
    ...problem,
    role: role && roleText(roleName),
    missing: missing.map(roleText).join(', '),
    readings: readings.flatMap((each) => (each ? t(`importer.readings.${each}`) : [])).join(' / '),
  });
}

/** What to tell an editor about a failed call: the reason that the server gave, if it gave one. */
export function failureText(error) {
  const [problem] = error.problems ?? [];
  if (!problem) return errorText(error);
  return error.code === 'not_ready' ? problemText([problem], problem.field) : importProblemText(problem);
}

/** What "Publish all that is ready" did, and what it left. */
export const readyText = ({ lessons, questions, unexplained, shortLessons }) =>
  [
    t('editor.ready.done', { lessons, questions }),
    unexplained > 0 && t('editor.ready.unexplained', { count: unexplained }),
    shortLessons > 0 && t('editor.ready.short', { count: shortLessons }),
  ]
    .filter(Boolean)
    .join(' ');
