import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/**
 * Runs `load`, which must keep its identity, whenever the screen comes into view, and gives `{ value, error, reload }`.
 * The last value stays while the next loads, so that a list keeps its place.
 */
export function useFreshValue(load) {
  const [state, setState] = useState({});
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const round = ++latest.current;
    setState((old) => (old.error ? {} : old));
    const next = await load().then(
      (value) => ({ value }),
      (error) => ({ error }),
    );
    if (round === latest.current) setState(next);
  }, [load]);

  useFocusEffect(useCallback(() => void reload(), [reload]));
  return { ...state, reload };
}
