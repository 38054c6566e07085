import { createContext } from 'react';
import type { MapPadding } from './camera';

/** Tells a `MapView` which of its edges a layout covers. */
export const MapPaddingContext = createContext<MapPadding>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});
