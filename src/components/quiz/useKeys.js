import { useEffect, useRef } from 'react';

import { onKeyPress } from '../../services/page.js';

/** In a browser, offers `listener` the digits and Enter. It gives true when it has used the key. */
export function useKeys(listener) {
  const latest = useRef(listener);
  latest.current = listener;
  useEffect(() => onKeyPress((key) => latest.current(key)), []);
}
