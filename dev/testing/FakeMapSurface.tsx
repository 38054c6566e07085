import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import {
  MapElementsContext,
  type CameraTransition,
  type Coordinate,
  type MapFeatures,
  type MapMarkerProps,
  type MapSurfaceProps,
} from '../../src/platform/map';

function FakeMarker({ children }: MapMarkerProps) {
  return <View>{children}</View>;
}

function FakeOverlay() {
  return null;
}

const ELEMENTS = { Marker: FakeMarker, Overlay: FakeOverlay };

/** Renders markers as plain views and completes each camera move at once. */
export function FakeMapSurface({
  accessibilityLabel,
  transition,
  onCameraChange,
  children,
}: MapSurfaceProps) {
  useEffect(() => {
    if (transition) {
      onCameraChange({ center: transition.center, zoom: transition.zoom });
    }
  }, [transition, onCameraChange]);

  return (
    <View testID="map" accessibilityLabel={accessibilityLabel}>
      <MapElementsContext value={ELEMENTS}>{children}</MapElementsContext>
    </View>
  );
}

/** The screens beneath the open one keep their maps mounted. */
function getTopSurface() {
  return screen.UNSAFE_getAllByType(FakeMapSurface).at(-1)!;
}

export function pressMap(coordinate: Coordinate) {
  fireEvent(getTopSurface(), 'press', coordinate);
}

/** Reports the start of a pan; call the result to end it. */
export function startMapGesture() {
  const surface = getTopSurface();
  fireEvent(surface, 'gestureChange', true);
  return () => fireEvent(surface, 'gestureChange', false);
}

export function getMapTransition(): CameraTransition | undefined {
  return getTopSurface().props.transition;
}

export function getMapFeatures(): MapFeatures['features'] {
  return getTopSurface()
    .findAllByType(FakeOverlay)
    .flatMap(overlay => overlay.props.features.features);
}

/** Returns the props of the marker that is named `label`. */
export function getMarkerProps(label: string): MapMarkerProps {
  const marker = getTopSurface()
    .findAllByType(FakeMarker)
    .find(node => node.findAllByProps({ 'aria-label': label }).length > 0);
  if (!marker) {
    throw new Error(`No marker has the label "${label}".`);
  }
  return marker.props as MapMarkerProps;
}
