/** Sends a file to `/editor/PATH`. A reply in JSON lines comes back as `lines`, and any other as `body`. */
export async function upload(editor, path, file, query = {}) {
  const headers = { 'content-type': 'application/octet-stream' };
  const reply = await editor.post(`/editor/${path}?${new URLSearchParams(query)}`, Buffer.from(file), headers);
  const isLines = reply.headers['content-type'] === 'application/x-ndjson';
  return isLines ? { ...reply, lines: `${reply.body}`.trim().split('\n').map(JSON.parse) } : reply;
}
