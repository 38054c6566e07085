import { Dimensions } from 'react-native';
import { create } from 'zustand';

export const MAX_FONT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.5;

// useWindowDimensions would render every text again when the window is resized.
const useSystemFontScale = create(() => Dimensions.get('window').fontScale);
Dimensions.addEventListener('change', ({ window }) =>
  useSystemFontScale.setState(window.fontScale, true),
);

/** The factor by which the phone's text size setting enlarges text. It is 1 in a browser. */
export function useFontScale(): number {
  return Math.min(useSystemFontScale(), MAX_FONT_SCALE);
}

/** From this size, texts that share a line move to separate lines. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
