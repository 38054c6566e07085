import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(
    () => listeners.forEach(notify => notify()),
    TICK_INTERVAL_MS,
  );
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
  return useSyncExternalStore(subscribe, () =>
    deriveValue(Math.floor(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
