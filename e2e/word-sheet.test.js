import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editContent, seedTrack } from '../server/__tests__/content.js';
import { WORD_RECORD } from '../src/__tests__/standIn.js';
import { assertAccessible, button, eventually, isShown, see, tap } from './support/page.js';
import { check, goOn, startNextLesson } from './support/play.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const SERVICE = 'https://api.dictionaryapi.dev';
const headers = { 'access-control-allow-origin': '*' };

/** A tenth of a second of silence, as a WAV file. */
const SILENCE = Buffer.concat([
  Buffer.from('524946464403000057415645666d74201000000001000100401f0000401f0000010008006461746120030000', 'hex'),
  Buffer.alloc(800, 128),
]);

/** A page at the verdict of a question whose word is "resilient". `dictionary.answer(route)` stands in for the service. */
async function openVerdict(t, answer) {
  const track = await seedTrack(world.server.database);
  const { questions } = track.lessons[0];
  await editContent(world.server.database, track, 'questions', questions[0].id, { lookupWord: 'resilient' });
  const page = await world.openPhone(t, { account: await world.newAccount({ trackIds: [track.id] }) });
  const dictionary = { answer, requests: [] };
  await page.route(`${SERVICE}/**`, (route) => (dictionary.requests.push(route.request()), dictionary.answer(route)));
  await startNextLesson(page);
  assert.equal(await button(page, 'Look up').count(), 0);
  await check(page, questions[0]);
  return { page, dictionary, questions };
}

test('check 10: Look up shows the definition and phonetic online, and "Offline — try later" offline', async (t) => {
  const { page, dictionary, questions } = await openVerdict(t, (route) =>
    route.fulfill({ headers, json: WORD_RECORD }),
  );
  await tap(page, 'Look up');
  for (const text of ['/rɪˈzɪliənt/', 'adjective', 'Able to recover quickly.', 'a resilient economy'])
    await see(page, text);
  await assertAccessible(page, 'Word sheet');
  const [request] = dictionary.requests;
  assert.equal(request.url(), `${SERVICE}/api/v2/entries/en/resilient`);
  assert.equal(request.headers().authorization, undefined);

  await tap(page, 'Close');
  await page.context().setOffline(true);
  dictionary.answer = (route) => route.abort('internetdisconnected');
  await tap(page, 'Look up');
  await see(page, 'Offline — try later');
  await assertAccessible(page, 'Word sheet offline');

  await page.context().setOffline(false);
  dictionary.answer = (route) => route.fulfill({ headers, json: [WORD_RECORD] });
  await tap(page, 'Retry');
  await see(page, 'Able to recover quickly.');

  await tap(page, 'Close');
  await goOn(page);
  await check(page, questions[1]);
  assert.equal(await button(page, 'Look up').count(), 0);
});

test('an unknown word has no entry, on a sheet as wide as the phone, and an outage reads as offline', async (t) => {
  const unknown = { status: 404, headers, json: { title: 'No Definitions Found' } };
  const { page, dictionary } = await openVerdict(t, (route) => route.fulfill(unknown));
  await tap(page, 'Look up');
  await see(page, 'No entry found');
  const close = await button(page, 'Close').boundingBox();
  assert.ok(close.x + close.width > 380);
  await tap(page, 'Close');
  dictionary.answer = (route) => route.fulfill({ status: 522, body: '<h1>Timed out</h1>' });
  await tap(page, 'Look up');
  await see(page, 'Offline — try later');
});

test('a dead recording gives way to the next, and the source is credited', async (t) => {
  const entry = {
    ...WORD_RECORD,
    phonetics: [
      { audio: `${SERVICE}/media/dead.mp3` },
      { audio: '//api.dictionaryapi.dev/media/alive.wav', license: { name: 'BY 4.0', url: 'https://example.org/by' } },
    ],
    license: { name: 'CC BY-SA 3.0', url: 'https://example.org/by-sa' },
    sourceUrls: ['https://en.wiktionary.org/wiki/resilient'],
  };
  const replies = { 'dead.mp3': { status: 404 }, 'alive.wav': { contentType: 'audio/wav', body: SILENCE } };
  const nameOf = (request) => request.url().split('/').pop();
  const { page, dictionary } = await openVerdict(t, (route) =>
    route.fulfill(replies[nameOf(route.request())] ?? { headers, json: [entry] }),
  );
  await tap(page, 'Look up');
  await page.getByRole('link', { name: 'en.wiktionary.org' }).waitFor();
  await page.getByRole('link', { name: 'CC BY-SA 3.0' }).waitFor();
  await tap(page, 'Play audio');
  await page.getByRole('link', { name: 'BY 4.0' }).waitFor();
  await eventually(() => button(page, 'Play audio').isEnabled(), true);
  assert.deepEqual(dictionary.requests.map(nameOf), ['resilient', 'dead.mp3', 'alive.wav']);
  assert.equal(await isShown(page, 'The recording could not be played'), false);
  await assertAccessible(page, 'Word sheet with credits');
});
