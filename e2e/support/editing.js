import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { button, tap } from './page.js';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const tapInSheet = (page, name) => tap(page.getByRole('dialog'), name);

/** Taps the list rows that begin with each of `titles`, in turn. */
export async function openRows(page, ...titles) {
  for (const title of titles) await tap(page, new RegExp(`^${title.replace(/[^\w\s]/g, '\\$&')}`));
}

/** Saves the form on screen, and waits for the list with the button `next`. */
export async function save(page, next) {
  await tap(page, 'Save');
  await button(page, next).waitFor();
}

/** A new editor's phone, showing the Editor's tracks. */
export async function openEditor(world, t, options) {
  const account = await world.newAccount({ isEditor: true });
  const page = await world.openPhone(t, { account, ...options });
  await tap(page, 'Editor');
  await button(page, 'Add a track').waitFor();
  return { account, page };
}

/** Taps a button that opens the file picker, and picks a file with this content. */
export async function pickFile(page, buttonName, name, content) {
  const folder = await mkdtemp(join(tmpdir(), 'quiz-learning-'));
  page.on('close', () => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(join(folder, name));
}
