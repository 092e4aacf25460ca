import { getDocumentAsync } from 'expo-document-picker';

import { IMPORT_LIMITS } from '../../../rules/editing.js';
import { failure } from '../client.js';
import { readPicked } from './picked.js';

/** Lets the editor pick a file, and gives `{ name, bytes }`, or null. Any type is offered: phones mislabel CSV files. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [asset] = assets;
  const max = IMPORT_LIMITS.fileMb;
  if (asset.size > max * 1024 * 1024) throw failure('too_large', { problems: [{ code: 'file_too_large', max }] });
  return { name: asset.name, bytes: await readPicked(asset) };
}
