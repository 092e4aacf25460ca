import { createEditorApi } from '../services/editor/api.js';
import { saveJson } from '../services/files.js';
import { beginPreview } from './launch.js';
import { clientWith } from './session.js';

export const editorApi = createEditorApi(clientWith);

export const previewLesson = async (lessonId) => beginPreview(await editorApi.readPlayable(lessonId));

export async function exportTrack({ id, title }) {
  const name = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  await saveJson(`${name || id}.json`, await editorApi.exportTrack(id));
}
