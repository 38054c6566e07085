import { useEffect, useState } from 'react';

/** A faster response shows no progress indicator. */
const PROGRESS_DELAY_MS = 400;

/** Becomes true once `isSet` has been true for 400 ms. */
export function useDelayedFlag(isSet: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) {
      return;
    }
    const timer = setTimeout(() => setHasElapsed(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isSet]);
  return isSet && hasElapsed;
}
