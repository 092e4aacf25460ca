import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Linking } from 'react-native';

import { SINGLE, TRUE_FALSE, courseOf } from '../../../__tests__/courses.js';
import { check, choose, openApp, startLesson, tap } from '../../../__tests__/phone.js';
import { WORD_RECORD } from '../../../__tests__/standIn.js';
import { SLOW_CALL } from '../../../services/client.js';
import { useVoices } from '../../../store/voices.js';
import { WordSheet } from '../WordSheet.js';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: jest.fn(({ uri }) => ({
    uri,
    addListener(_, listener) {
      this.report = listener;
      return { remove() {} };
    },
    ...Object.fromEntries(['play', 'pause', 'remove', 'release'].map((name) => [name, jest.fn()])),
  })),
}));

const MEDIA = 'https://api.dictionaryapi.dev/media';

const BANK = [
  {
    word: 'bank',
    phonetics: [
      { audio: '' },
      { audio: `${MEDIA}/bank-au.mp3` },
      { text: '/bæŋk/', audio: '//ssl.gstatic.com/bank.mp3' },
      { audio: 'https://elsewhere.example/bank.mp3' },
    ],
    meanings: [
      {
        partOfSpeech: 'noun',
        definitions: [
          { definition: 'A place that keeps money.' },
          { definition: 'A store of blood or seeds.' },
          { definition: 'A row of switches.' },
          { definition: 'The pot in a game.', example: 'She broke the bank.' },
        ],
      },
    ],
    license: { name: 'CC BY-SA 3.0', url: 'javascript:void(0)' },
    sourceUrls: ['https://en.wiktionary.org/wiki/bank'],
  },
  { word: 'bank', meanings: [{ partOfSpeech: 'verb', definitions: [{ definition: 'To tilt in a turn.' }] }] },
];

const replyOf = (status, text) => ({ status, ok: status < 300, json: async () => JSON.parse(text) });
const players = () => createAudioPlayer.mock.results.map(({ value }) => value);

function openSheet(reply, word = 'bank') {
  global.fetch = jest.fn(typeof reply === 'function' ? reply : async () => replyOf(200, JSON.stringify(reply)));
  render(<WordSheet word={word} onClose={() => {}} />);
}

beforeEach(() => {
  createAudioPlayer.mockClear();
  useVoices.setState({ voices: [] });
});

afterEach(() => jest.useRealTimers());

test('Look up, after Check, shows the word of the question', async () => {
  const { server } = await openApp(courseOf([[{ ...SINGLE, lookupWord: 'resilient' }, TRUE_FALSE]]));
  const entry = replyOf(200, JSON.stringify(WORD_RECORD));
  global.fetch = async (url, options) => (url.endsWith('/en/resilient') ? entry : server.fetch(url, options));
  await startLesson();
  await choose(/der Hund/);
  expect(screen.queryByText('Look up')).toBeNull();
  await check('Correct');
  await tap('Look up');
  await screen.findByText('Able to recover quickly.');
  for (const text of ['/rɪˈzɪliənt/', 'adjective', 'a resilient economy']) expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('Play audio')).toBeNull();
});

test('every entry shows, with a phonetic and an example found further down, and the rest on request', async () => {
  openSheet(BANK);
  await screen.findByText('/bæŋk/');
  for (const text of ['She broke the bank.', 'To tilt in a turn.']) expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('A row of switches.')).toBeNull();
  await tap('Show all definitions');
  expect(screen.getByText('A row of switches.')).toBeTruthy();
});

test('the source and licence are credited, and only https addresses become links', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  openSheet(BANK);
  await screen.findByText('CC BY-SA 3.0');
  screen.getAllByRole('link').forEach((link) => fireEvent.press(link));
  expect(openURL.mock.calls).toEqual([['https://en.wiktionary.org/wiki/bank']]);
});

test('dead recordings are tried in turn, none from an unknown host, and the failure is shown', async () => {
  openSheet(BANK);
  await tap('Play audio');
  act(() => players()[0].report({ error: 'Source error' }));
  act(() => players()[1].report({ error: 'Source error' }));
  await screen.findByText('The recording could not be played');
  expect(players().map(({ uri }) => uri)).toEqual(['https://ssl.gstatic.com/bank.mp3', `${MEDIA}/bank-au.mp3`]);
  expect(players().map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
});

test('a recording can be played again, and stops when the sheet closes', async () => {
  openSheet(BANK);
  await tap('Play audio');
  act(() => players()[0].report({ didJustFinish: true, error: null }));
  await tap('Play audio');
  expect(players()[1].play).toHaveBeenCalled();
  expect(players()[1].pause).not.toHaveBeenCalled();
  screen.unmount();
  expect(players()[1].pause).toHaveBeenCalled();
});

test('a word with no recording is spoken by the phone’s English voice', async () => {
  useVoices.setState({ voices: [{ identifier: 'daniel', language: 'en-GB' }] });
  openSheet(WORD_RECORD, 'resilient');
  await tap('Play audio');
  await act(async () => {});
  expect(Speech.speak).toHaveBeenCalledWith('resilient', expect.objectContaining({ voice: 'daniel' }));
});

test.each([
  [404, '{"title":"No Definitions Found"}', 'No entry found'],
  [200, '[{"word":"bank","meanings":[null,{"definitions":[{"definition":7}]}]}]', 'No entry found'],
  [429, '{}', 'Offline — try later'],
  [502, '<h1>Bad gateway</h1>', 'Offline — try later'],
  [200, '<h1>Join this network</h1>', 'Offline — try later'],
])('a reply of %i %s shows "%s"', async (status, text, message) => {
  openSheet(async () => replyOf(status, text), 'and/or?');
  expect(await screen.findByText(message)).toBeTruthy();
  expect(fetch.mock.calls[0][0]).toBe('https://api.dictionaryapi.dev/api/v2/entries/en/and%2For%3F');
});

test('a dictionary that never answers is offline after 10 seconds, and Retry asks again', async () => {
  jest.useFakeTimers();
  openSheet((_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject)));
  await act(() => jest.advanceTimersByTimeAsync(SLOW_CALL));
  expect(screen.getByText('Offline — try later')).toBeTruthy();
  fetch.mockResolvedValue(replyOf(200, JSON.stringify(BANK)));
  await tap('Retry');
  expect(await screen.findByText('A place that keeps money.')).toBeTruthy();
});
