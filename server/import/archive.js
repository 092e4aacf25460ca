import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import yauzl from 'yauzl';

import { MAX_UNPACKED_MB, MB } from './limits.js';
import { FileRefusal } from './problems.js';

const MAX_ENTRIES = 5000;
// The parser slows with the square of a run of text, and no spreadsheet's cell comes near this length.
const MAX_TEXT_RUN = MB;

const localName = (name) => name.slice(name.indexOf(':') + 1);

function attributesOf(readAttributes) {
  const attributes = {};
  for (const [name, value] of Object.entries(readAttributes())) attributes[localName(name)] = decodeXML(value);
  return attributes;
}

/**
 * Opens a zip of XML parts. Returns `readPart(path, { open, text, close })`, which streams a part through those
 * handlers and does nothing when there is no such part.
 */
export async function openArchive(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_ENTRIES) throw new FileRefusal('not_a_spreadsheet');
  const entries = new Map();
  // yauzl stops a part that outgrows the size it declares, so the declared sizes can be trusted.
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName.toLowerCase(), entry);
    unpacked += entry.uncompressedSize;
  }
  if (unpacked > MAX_UNPACKED_MB * MB) throw new FileRefusal('unpacks_too_large', { max: MAX_UNPACKED_MB });

  return async function readPart(path, { open, text, close }) {
    const entry = entries.get(path?.toLowerCase());
    if (!entry) return;
    // A workbook that names one part many times would otherwise get round the limit.
    entries.delete(path.toLowerCase());
    const parser = new Parser();
    let sinceTag = 0;
    parser.on('openTag', (name, readAttributes) => {
      sinceTag = 0;
      open(localName(name), () => attributesOf(readAttributes));
    });
    parser.on('closeTag', (name) => close?.(localName(name)));
    // saxen's own decoder breaks characters above U+FFFF.
    parser.on('text', (value) => text?.(decodeXML(value)));
    parser.on('cdata', (value) => text?.(value));
    const stream = await zip.openReadStreamPromise(entry);
    for await (const chunk of stream.setEncoding('utf8')) {
      sinceTag += chunk.length;
      if (sinceTag > MAX_TEXT_RUN) throw new FileRefusal('not_a_spreadsheet');
      parser.write(chunk);
    }
    parser.end();
  };
}
