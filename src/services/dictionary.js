import { SLOW_CALL, failure } from './client.js';

const ENTRIES = 'https://api.dictionaryapi.dev/api/v2/entries/en/';
// The privacy page and the content security policy name the same two hosts.
const RECORDING = /^https:\/\/(api\.dictionaryapi\.dev|ssl\.gstatic\.com)\//;

const textOf = (value) => (typeof value === 'string' && value.trim()) || null;
const listOf = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);
const linkOf = (value) => (textOf(value)?.startsWith('https://') ? value : null);
const creditOf = (source, license) => ({
  source: linkOf(source),
  license: textOf(license?.name),
  licenseUrl: linkOf(license?.url),
});

const meaningOf = ({ partOfSpeech, definitions }) => ({
  partOfSpeech: textOf(partOfSpeech),
  senses: listOf(definitions)
    .map(({ definition, example }) => ({ definition: textOf(definition), example: textOf(example) }))
    .filter(({ definition }) => definition),
});

/** Those that sound as `phonetic` is written come first. Any of them may be dead. */
function recordingsOf(phonetics, phonetic) {
  const recordings = phonetics
    .map((each) => ({ ...each, url: textOf(each.audio)?.replace(/^\/\//, 'https://') ?? '' }))
    .filter(({ url }) => RECORDING.test(url))
    .sort((a, b) => (b.text === phonetic) - (a.text === phonetic))
    .map(({ url, sourceUrl, license }) => ({ url, credit: creditOf(sourceUrl, license) }));
  return recordings.filter(({ url }, index) => recordings.findIndex((each) => each.url === url) === index);
}

function wordOf(reply) {
  const entries = listOf([reply].flat());
  const meanings = entries.flatMap((entry) => listOf(entry.meanings).map(meaningOf)).filter(({ senses }) => senses[0]);
  if (!meanings.length) return null;
  const [first] = entries;
  const phonetics = entries.flatMap((entry) => listOf(entry.phonetics));
  const phonetic = [first.phonetic, ...phonetics.map(({ text }) => text)].map(textOf).find(Boolean) ?? null;
  const credit = creditOf(listOf(first.sourceUrls)[0], first.license);
  return { phonetic, meanings, recordings: recordingsOf(phonetics, phonetic), credit };
}

/**
 * An English word as `{ phonetic, meanings, recordings, credit }`, or null when the dictionary has no entry for it.
 * A timeout, an outage and no network all throw `offline`. Nothing but the word is sent.
 */
export async function lookUpWord(word) {
  const aborter = new AbortController();
  const timer = setTimeout(() => aborter.abort(), SLOW_CALL);
  try {
    const response = await fetch(ENTRIES + encodeURIComponent(word.trim()), { signal: aborter.signal });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`The dictionary answered ${response.status}`);
    return wordOf(await response.json());
  } catch (cause) {
    throw failure('offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}
