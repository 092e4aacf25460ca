import { writeFile } from 'node:fs/promises';

import { withDatabase } from '../db/index.js';
import { OperatorError } from '../errors.js';
import { exportCourse } from '../import/courseFile.js';
import { findNamed } from '../import/targets.js';

async function courseText(trx, name) {
  const track = await findNamed(trx, 'tracks', null, name);
  if (!track) throw new OperatorError(`No track is named "${name}".`);
  return exportCourse(trx, track.id);
}

export async function run({ operands: [name], flags: { out }, settings }) {
  const text = await withDatabase(settings, ({ read }) => read((trx) => courseText(trx, name)));
  if (!out) return process.stdout.write(text);
  try {
    await writeFile(out, text, { flag: 'wx' });
  } catch (error) {
    throw new OperatorError(
      error.code === 'EEXIST' ? `${out} exists already.` : `Cannot write ${out}: ${error.message}`,
    );
  }
}
