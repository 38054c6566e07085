import { createStore, type StoreApi } from 'zustand';

const PLAYBACK_RATES = [16, 64, 256, 4];

export interface PlaybackState {
  /** Null until the user plays or seeks. */
  offsetMs: number | null;
  isPlaying: boolean;
  rate: number;
  togglePlaying: (durationMs: number) => void;
  cycleRate: () => void;
  seek: (offsetMs: number) => void;
  advance: (elapsedMs: number, durationMs: number) => void;
  reset: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** A store, so that a frame renders only the views that show the playhead. */
export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(set => ({
    offsetMs: null,
    isPlaying: false,
    rate: PLAYBACK_RATES[0]!,
    togglePlaying: durationMs =>
      set(({ isPlaying, offsetMs }) => ({
        isPlaying: !isPlaying,
        offsetMs: offsetMs === null || offsetMs >= durationMs ? 0 : offsetMs,
      })),
    cycleRate: () =>
      set(({ rate }) => ({
        rate: PLAYBACK_RATES[
          (PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length
        ],
      })),
    seek: offsetMs => set({ offsetMs }),
    advance: (elapsedMs, durationMs) =>
      set(({ offsetMs, rate, isPlaying }) => {
        const next = Math.min((offsetMs ?? 0) + elapsedMs * rate, durationMs);
        return isPlaying
          ? { offsetMs: next, isPlaying: next < durationMs }
          : {};
      }),
    reset: () => set({ offsetMs: null, isPlaying: false }),
  }));
}
