import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useT } from '../../utils/i18n.js';
import { IconLine } from '../shared/Inline.js';
import { ProgressBar } from '../shared/ProgressBar.js';

const HURRY = 5;

/** Counts `seconds` down for one question, but not while it `isPaused` or the app is out of sight. */
export function Timer({ seconds, isPaused, onTimeUp }) {
  const t = useT();
  const [left, setLeft] = useState(seconds);
  const latest = useRef(onTimeUp);
  latest.current = onTimeUp;

  useEffect(() => {
    if (isPaused) return undefined;
    const tick = () => AppState.currentState !== 'background' && setLeft((count) => Math.max(0, count - 1));
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [isPaused]);

  useEffect(() => {
    if (left === 0) latest.current();
  }, [left]);

  const label = t('quiz.secondsLeft', { count: left });
  return (
    <View style={styles.timer}>
      <ProgressBar label={label} value={left} max={seconds} style={styles.bar} />
      <IconLine icon="clock" tone={left <= HURRY ? 'wrong' : 'muted'} bold>
        {label}
      </IconLine>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { flex: 1 },
});
