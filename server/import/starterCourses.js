import { readFile, readdir } from 'node:fs/promises';

import { parseCourse } from './courseFile.js';
import { planCourse } from './coursePlan.js';
import { applyPlan, countAdded } from './plan.js';

const FOLDER = new URL('../../data/', import.meta.url);
const LANGUAGES_FIRST = ['en', 'ja', 'ar', 'fr', 'de', 'es'];
const KIND_ORDER = ['language', 'school', 'exam'];

const rankOf = ({ kind, languageCode }) =>
  kind === 'language' && LANGUAGES_FIRST.includes(languageCode)
    ? LANGUAGES_FIRST.indexOf(languageCode)
    : LANGUAGES_FIRST.length + KIND_ORDER.indexOf(kind);

/** Every course file in a folder, as `[{ name, course }]`, in the order in which learners are offered them. */
export async function readStarterCourses(folder = FOLDER) {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.json'));
  const read = async (name) => ({ name, course: parseCourse(await readFile(new URL(name, folder), 'utf8')) });
  const files = await Promise.all(names.map(read));
  const byName = (a, b) => a.name.localeCompare(b.name, 'en', { numeric: true });
  return files.sort((a, b) => rankOf(a.course) - rankOf(b.course) || byName(a, b));
}

/** Adds and publishes what is missing of the starter courses. Returns `{ added: { tracks, lessons… }, problems }`. */
export async function addStarterCourses(database, folder) {
  const files = await readStarterCourses(folder);
  return database.writeAlone(async (trx) => {
    const added = { tracks: 0, subjects: 0, lessons: 0, questions: 0 };
    const problems = [];
    for (const { course } of files) {
      const plan = await planCourse(trx, course, { isStarter: true });
      await applyPlan(trx, plan);
      for (const [kind, count] of Object.entries(countAdded(plan))) added[kind] += count;
      problems.push(...plan.problems);
    }
    return { added, problems };
  });
}
