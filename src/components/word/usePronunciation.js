import { useEffect, useState } from 'react';

import { playSound } from '../../services/sound.js';
import { useSay } from '../../store/voices.js';

const LONGEST_PLAY = 15_000;

/**
 * Gives `{ play, isPlaying, hasFailed, recording }`. A dead recording gives way to the next, and the last to the device's
 * own voice. `play` is null when there is neither, and `recording` is the one to credit.
 */
export function usePronunciation(word, recordings) {
  const say = useSay('en');
  const [state, setState] = useState({ index: 0, isPlaying: false, hasFailed: false });
  const { index, isPlaying, hasFailed } = state;

  useEffect(() => {
    if (!state.isPlaying) return undefined;
    let isOver = false;
    function onEnd(isDead) {
      if (isOver) return;
      isOver = true;
      if (!isDead) return setState({ ...state, isPlaying: false });
      if (recordings[state.index + 1]) return setState({ ...state, index: state.index + 1 });
      say?.(word);
      setState({ index: 0, isPlaying: false, hasFailed: !say });
    }
    const stop = playSound(recordings[state.index].url, onEnd);
    const timer = setTimeout(onEnd, LONGEST_PLAY, true);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [state, recordings, say, word]);

  const playRecording = () => setState({ index, isPlaying: true, hasFailed: false });
  const speak = say && (() => say(word));
  return { play: recordings.length ? playRecording : speak, isPlaying, hasFailed, recording: recordings[index] };
}
