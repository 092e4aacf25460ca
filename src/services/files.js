import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Offers a JSON file to other apps, which can save or send it. It stays in the outbox, since they may read it later. */
export async function saveJson(name, text) {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function emptyOutbox() {
  if (outbox().exists) outbox().delete();
}
