import '@rnmapbox/maps/setup-jest';
import {
  Camera,
  MapView,
  MarkerView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { use } from 'react';
import { NativeModules, Text, View } from 'react-native';
import {
  MapElementsContext,
  type MapFeatures,
  type MapMarkerProps,
  type MapSurfaceProps,
} from '../../map';
import { createNativeMapSurface } from './createNativeMapSurface';

// Both native modules define this event, but the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const DEPOT = { lat: 41.9, lon: -87.65 };
const DEFAULT_PROPS: MapSurfaceProps = {
  colorScheme: 'light',
  accessibilityLabel: 'Map',
  isInteractive: true,
  attributionOffset: { bottom: 300, left: 8 },
  fallback: <Text>No map</Text>,
  onPress: () => {},
  onCameraChange: () => {},
  onGestureChange: () => {},
};

function TestMarker({ drag }: Pick<MapMarkerProps, 'drag'>) {
  const { Marker } = use(MapElementsContext);
  return (
    <Marker coordinate={DEPOT} drag={drag}>
      <Text>Van 12</Text>
    </Marker>
  );
}

function TestOverlay({ features }: { features: MapFeatures }) {
  const { Overlay } = use(MapElementsContext);
  return <Overlay features={features} />;
}

async function renderSurface(props?: Partial<MapSurfaceProps>) {
  const Surface = createNativeMapSurface({ accessToken: 'pk.test' });
  render(<Surface {...DEFAULT_PROPS} {...props} />);
  await act(async () => {});
  // Mapbox mounts its native view and children after the first layout.
  const mapView = screen.UNSAFE_getByType(MapView);
  fireEvent(mapView.findByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return mapView;
}

function createPointFeature(lon: number, lat: number) {
  return { geometry: { type: 'Point', coordinates: [lon, lat] } };
}

beforeEach(() => jest.clearAllMocks());

test('without a token the fallback replaces the map', async () => {
  const Surface = createNativeMapSurface({ accessToken: undefined });

  render(<Surface {...DEFAULT_PROPS} />);

  expect(await screen.findByText('No map')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('the map is not mounted until the token is set', async () => {
  jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));
  const Surface = createNativeMapSurface({ accessToken: 'pk.test' });

  render(<Surface {...DEFAULT_PROPS} />);
  await act(async () => {});

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('telemetry is off', async () => {
  await renderSurface();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the dark scheme uses the dark style', async () => {
  const mapView = await renderSurface({ colorScheme: 'dark' });

  expect(mapView.props.styleURL).toBe('mapbox://styles/mapbox/dark-v11');
});

test('the camera starts at the first transition', async () => {
  await renderSurface({
    transition: { center: DEPOT, zoom: 12, durationMs: 0, easing: 'ease' },
  });

  expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings).toEqual({
    centerCoordinate: [-87.65, 41.9],
    zoomLevel: 12,
  });
});

test('a press on a repeated world reports a longitude within ±180°', async () => {
  const onPress = jest.fn();
  const mapView = await renderSurface({ onPress });

  fireEvent(mapView, 'press', createPointFeature(181, 10));

  expect(onPress).toHaveBeenCalledWith({ lat: 10, lon: -179 });
});

test('a pan reports the gesture and the camera', async () => {
  const onGestureChange = jest.fn();
  const onCameraChange = jest.fn();
  const mapView = await renderSurface({ onGestureChange, onCameraChange });

  fireEvent(mapView, 'cameraChanged', {
    properties: { center: [-87.65, 41.9], zoom: 11 },
    gestures: { isGestureActive: true },
  });

  expect(onGestureChange).toHaveBeenCalledWith(true);
  expect(onCameraChange).toHaveBeenCalledWith({ center: DEPOT, zoom: 11 });
});

test('a marker is placed longitude first', async () => {
  await renderSurface({ children: <TestMarker /> });

  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([
    -87.65, 41.9,
  ]);
});

test('a dragged marker reports its coordinate', async () => {
  const onMove = jest.fn();
  await renderSurface({ children: <TestMarker drag={{ onMove }} /> });

  fireEvent(
    screen.UNSAFE_getByType(PointAnnotation),
    'drag',
    createPointFeature(-87, 42),
  );

  expect(onMove).toHaveBeenCalledWith({ lat: 42, lon: -87 });
});

test('an overlay passes its features to a source', async () => {
  const features: MapFeatures = { type: 'FeatureCollection', features: [] };

  await renderSurface({ children: <TestOverlay features={features} /> });

  expect(screen.UNSAFE_getByType(ShapeSource).props.shape).toBe(features);
});
