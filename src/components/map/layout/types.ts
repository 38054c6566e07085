import type { ReactNode, Ref } from 'react';

export interface MapSheetHandle {
  /** Returns the sheet to its resting height, which uncovers the map. */
  restSheet(): void;
  expandSheet(): void;
}

export interface MapScreenLayoutProps {
  /** Set only while there is a sheet. */
  ref?: Ref<MapSheetHandle>;
  /** A `MapView`. Its fits and attribution stay clear of the other parts. */
  map: ReactNode;
  /** Floats over the map on a phone, and heads the side panel. */
  topControls?: ReactNode;
  /** Stays above `children`. Dragging it moves the sheet. */
  header?: ReactNode;
  mapButtons?: ReactNode;
  /** Floats at the right of a wide map. */
  detailPanel?: ReactNode;
  /** The sheet's resting height in points, above the home indicator. */
  sheetHeight?: number;
  /** True above a tab bar, which already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
}
