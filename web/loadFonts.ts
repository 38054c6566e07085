import iconFontUrl from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';
import mediumFontUrl from '../assets/fonts/Poppins-Medium.ttf';
import regularFontUrl from '../assets/fonts/Poppins-Regular.ttf';
import semiboldFontUrl from '../assets/fonts/Poppins-SemiBold.ttf';
import { fonts } from '../src/theme';

const URLS_BY_FAMILY = {
  [fonts.regular]: regularFontUrl,
  [fonts.medium]: mediumFontUrl,
  [fonts.semibold]: semiboldFontUrl,
  'FontAwesome6Free-Solid': iconFontUrl,
};

/** Loads every font at once, so that none is missing if the connection drops later. */
export function loadFonts(): void {
  for (const [family, url] of Object.entries(URLS_BY_FAMILY)) {
    const font = new FontFace(family, `url(${url})`);
    document.fonts.add(font);
    // Text stays readable in the browser's default font.
    font.load().catch(() => {});
  }
}
