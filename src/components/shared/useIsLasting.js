import { useEffect, useState } from 'react';

/** Whether `isOn` has been true for `milliseconds` without a break. */
export function useIsLasting(isOn, milliseconds) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => setLasted(true), milliseconds);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [isOn, milliseconds]);
  return isOn && hasLasted;
}
