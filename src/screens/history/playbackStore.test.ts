import { createPlaybackStore } from './playbackStore';

const DURATION_MS = 60_000;

function createPlayingStore() {
  const store = createPlaybackStore();
  store.getState().togglePlaying(DURATION_MS);
  return store;
}

test('playback advances at its rate', () => {
  const store = createPlayingStore();

  store.getState().advance(1_000, DURATION_MS);

  expect(store.getState().offsetMs).toBe(16_000);
});

test('playback stops at the end', () => {
  const store = createPlayingStore();

  store.getState().advance(5_000, DURATION_MS);

  expect(store.getState()).toMatchObject({
    offsetMs: DURATION_MS,
    isPlaying: false,
  });
});

test('playing from the end starts over', () => {
  const store = createPlaybackStore();
  store.getState().seek(DURATION_MS);

  store.getState().togglePlaying(DURATION_MS);

  expect(store.getState()).toMatchObject({ offsetMs: 0, isPlaying: true });
});

test('a frame after a pause changes nothing', () => {
  const store = createPlayingStore();
  store.getState().togglePlaying(DURATION_MS);

  store.getState().advance(1_000, DURATION_MS);

  expect(store.getState().offsetMs).toBe(0);
});
