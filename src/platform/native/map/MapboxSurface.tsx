import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  MapElementsContext,
  MAX_ZOOM,
  MIN_ZOOM,
  type CameraTransition,
  type GetBasemapStyle,
  type MapSurfaceProps,
} from '../../map';
import { MapboxMarker } from './MapboxMarker';
import { MapboxOverlay } from './MapboxOverlay';
import { toCoordinate, toPosition } from './positions';

const ELEMENTS = { Marker: MapboxMarker, Overlay: MapboxOverlay };
const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const LOGO_WIDTH = 92;

function toCameraStop({ center, zoom }: CameraTransition) {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom };
}

function MapboxCamera({ transition }: Pick<MapSurfaceProps, 'transition'>) {
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(transition && toCameraStop(transition));

  useEffect(() => {
    if (transition) {
      cameraRef.current?.setCamera({
        ...toCameraStop(transition),
        animationDuration: transition.durationMs,
        animationMode: transition.easing === 'linear' ? 'linearTo' : 'easeTo',
      });
    }
  }, [transition]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}

export function MapboxSurface({
  colorScheme,
  getBasemapStyle,
  accessibilityLabel,
  transition,
  isInteractive,
  attributionOffset: { bottom, left },
  onPress,
  onCameraChange,
  onGestureChange,
  children,
}: MapSurfaceProps & { getBasemapStyle?: GetBasemapStyle }) {
  const basemapProps = useMemo(
    () =>
      getBasemapStyle
        ? { styleJSON: JSON.stringify(getBasemapStyle(colorScheme)) }
        : { styleURL: STYLE_URLS[colorScheme] },
    [getBasemapStyle, colorScheme],
  );

  function reportState({ properties, gestures }: MapState) {
    onGestureChange(gestures.isGestureActive);
    onCameraChange({
      center: toCoordinate(properties.center),
      zoom: properties.zoom,
    });
  }

  return (
    <MapView
      {...basemapProps}
      style={styles.map}
      accessibilityLabel={accessibilityLabel}
      projection="mercator"
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
      onPress={feature => onPress(toCoordinate(feature.geometry.coordinates))}
      onCameraChanged={reportState}
      onMapIdle={reportState}
    >
      <MapboxCamera transition={transition} />
      <MapElementsContext value={ELEMENTS}>{children}</MapElementsContext>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
