import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let nowMs = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;

function advanceClock(): void {
  nowMs = Date.now();
  listeners.forEach(notify => notify());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  if (!timer) {
    timer = setInterval(advanceClock, TICK_INTERVAL_MS);
    advanceClock();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

/** Derives a value from the shared clock. The component renders only when the value changes. */
export function useClock<Value extends string | number | boolean | null>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => deriveValue(nowMs));
}
