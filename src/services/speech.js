import * as Speech from 'expo-speech';

import { primaryLanguage } from '../../rules/scripts.js';

const SLOW_RATE = 0.55;
// An iPhone lists its joke and robot voices, such as Bells and Grandma, among the natural ones.
const NOVELTY = /^com\.apple\.(eloquence|speech\.synthesis)\./;

/** In a browser this never resolves while the list is empty, so nothing may wait for it. */
export const listVoices = () => Speech.getAvailableVoicesAsync();

/** The best of `voices` for a language: natural, of its region if one is named, and on the device, not over a network. */
export function voiceFor(voices, languageCode) {
  const merit = (voice) =>
    4 * !NOVELTY.test(voice.identifier) +
    2 * (voice.language.replace('_', '-').toLowerCase() === languageCode.toLowerCase()) +
    (voice.localService !== false && !voice.identifier.endsWith('-network'));
  return voices
    .filter((voice) => primaryLanguage(voice.language) === primaryLanguage(languageCode))
    .sort((a, b) => merit(b) - merit(a))[0];
}

export const stopSpeaking = () => Speech.stop();

/** Always names the voice: given only a language that it lacks, Android speaks in the device's own. */
export async function speak(text, voice, isSlow) {
  await stopSpeaking();
  const language = primaryLanguage(voice.language);
  const rate = isSlow ? SLOW_RATE : 1;
  // In the app's own audio session an iPhone's silent switch would mute it.
  Speech.speak(text, { voice: voice.identifier, language, rate, useApplicationAudioSession: false });
}
