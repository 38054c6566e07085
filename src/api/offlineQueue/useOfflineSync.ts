import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../store/session';
import { useIsForeground } from '../../utils/useIsForeground';
import { useIsOnline } from '../reachability';
import { syncEdits } from './sync';

/** For failures that leave the app online, such as a 503. */
export const RETRY_INTERVAL_MS = 15_000;

/** Replays the queue at sign-in, on reconnecting, in the foreground, and at an interval. */
export function useOfflineSync(
  onRefusal: (refusalCount: number) => void,
): void {
  const userId = useSession(state => state.userId);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const handleRefusal = useEffectEvent(onRefusal);

  useEffect(() => {
    if (!userId || !isOnline) {
      return;
    }
    let isActive = true;
    const runSync = async () => {
      const refusals = await syncEdits(userId);
      if (isActive && refusals.size > 0) {
        handleRefusal(refusals.size);
      }
    };
    runSync();
    const timer = setInterval(runSync, RETRY_INTERVAL_MS);
    return () => {
      isActive = false;
      clearInterval(timer);
    };
  }, [userId, isOnline, isForeground]);
}
