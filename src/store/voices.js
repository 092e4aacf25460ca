import { useMemo } from 'react';
import { create } from 'zustand';

import { listVoices, speak, voiceFor } from '../services/speech.js';

/** `isMuted` is set by "Can't listen now" and lasts until the next quiz. */
export const useVoices = create(() => ({ voices: [], isMuted: false }));

/** A device without speech refuses, and then has no voices. */
export const loadVoices = () =>
  listVoices().then(
    (voices) => useVoices.setState({ voices }),
    () => {},
  );

/** `say(text, isSlow?)` in the language, or null when the device has no voice for it. */
export function useSay(languageCode) {
  const voice = useVoices(({ voices }) => languageCode && voiceFor(voices, languageCode));
  return useMemo(() => (voice ? (text, isSlow) => speak(text, voice, isSlow) : null), [voice]);
}
