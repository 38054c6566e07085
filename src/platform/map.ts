import type { FeatureCollection, LineString, Polygon } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import { createContext, type ComponentType, type ReactNode } from 'react';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** `zoom` is in Web Mercator levels of 512-point tiles. North is always up. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface CameraTransition extends MapCamera {
  durationMs: number;
  easing: 'ease' | 'linear';
}

export type MapColorScheme = 'light' | 'dark';

export type GetBasemapStyle = (
  colorScheme: MapColorScheme,
) => StyleSpecification;

export interface MarkerDragHandlers {
  onMove: (coordinate: Coordinate) => void;
  onStart?: () => void;
  onEnd?: (coordinate: Coordinate) => void;
  onPress?: () => void;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Draws the marker above the others. */
  isRaised?: boolean;
  /**
   * Makes the marker draggable. Phones draw a draggable marker as a bitmap, so
   * its `children` receive no touches.
   */
  drag?: MarkerDragHandlers;
  /** One view, centred on `coordinate`. */
  children: ReactNode;
}

/** Every feature is stroked; a polygon is also filled with its `color`. */
export type MapFeatures = FeatureCollection<
  LineString | Polygon,
  { color: string; width: number }
>;

export interface MapOverlayProps {
  features: MapFeatures;
}

export interface MapSurfaceProps {
  colorScheme: MapColorScheme;
  accessibilityLabel: string;
  /**
   * Each new object moves the camera once. Until the first, the basemap's own
   * default camera applies.
   */
  transition?: CameraTransition;
  isInteractive: boolean;
  /** Distance of the attribution from the surface's edges, in points. */
  attributionOffset: { bottom: number; left: number };
  /** Rendered in place of the map when the device cannot draw one. */
  fallback: ReactNode;
  onPress: (coordinate: Coordinate) => void;
  /** Called on every frame in which the camera moves. */
  onCameraChange: (camera: MapCamera) => void;
  onGestureChange: (isGestureActive: boolean) => void;
  /** Rendered inside a `MapElementsContext`. Later overlays draw on top. */
  children?: ReactNode;
}

export interface MapElements {
  Marker: ComponentType<MapMarkerProps>;
  Overlay: ComponentType<MapOverlayProps>;
}

/** Provided by each surface to its children. */
export const MapElementsContext = createContext<MapElements>({
  Marker: () => null,
  Overlay: () => null,
});

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
export const POLYGON_FILL_OPACITY = 0.16;
