/// <reference types="vite/client" />
import { Map as MapLibreMap, type LngLat } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import {
  MapElementsContext,
  MAX_ZOOM,
  MIN_ZOOM,
  type GetBasemapStyle,
  type MapSurfaceProps,
} from '../../map';
import { configureWorker } from './configureWorker';
import { hasMapboxTiles } from './hasMapboxTiles';
import { MapboxLogo } from './MapboxLogo';
import { IsStyleLoadedContext, MapLibreContext } from './MapLibreContext';
import { MapLibreMarker, toCoordinate } from './MapLibreMarker';
import { MapLibreOverlay } from './MapLibreOverlay';
import './mapLibre.css';

configureWorker();

const BUTTON_COLUMN_WIDTH = 64;
const ELEMENTS = { Marker: MapLibreMarker, Overlay: MapLibreOverlay };

export interface MapLibreSurfaceProps extends MapSurfaceProps {
  getBasemapStyle: GetBasemapStyle;
}

export function MapLibreSurface(props: MapLibreSurfaceProps) {
  const { colorScheme, getBasemapStyle, transition, attributionOffset } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isSupported, setIsSupported] = useState(true);
  const [loadedColorScheme, setLoadedColorScheme] = useState<string>();
  const basemapStyle = useMemo(
    () => getBasemapStyle(colorScheme),
    [getBasemapStyle, colorScheme],
  );

  const reportPress = useEffectEvent((lngLat: LngLat) =>
    props.onPress(toCoordinate(lngLat)),
  );
  const reportCamera = useEffectEvent((source: MapLibreMap) =>
    props.onCameraChange({
      center: toCoordinate(source.getCenter()),
      zoom: source.getZoom(),
    }),
  );
  const reportGesture = useEffectEvent(props.onGestureChange);
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        ...(transition && { center: transition.center, zoom: transition.zoom }),
        interactive: props.isInteractive,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: { compact: false },
        locale: { 'Map.Title': props.accessibilityLabel },
      }),
  );

  useEffect(() => {
    let newMap: MapLibreMap;
    try {
      newMap = createMap(containerRef.current!);
    } catch {
      // The constructor throws when the browser has no WebGL.
      setIsSupported(false);
      return;
    }
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    // A tile that fails stays blank. Without a listener, MapLibre logs its URL,
    // which gives away a location.
    newMap.on('error', () => {});
    newMap.on('move', () => reportCamera(newMap));
    newMap.on('movestart', event => event.originalEvent && reportGesture(true));
    newMap.on('moveend', () => reportGesture(false));
    newMap.on('click', event => {
      // Clicks on markers bubble to the map.
      if (event.originalEvent.target === newMap.getCanvas()) {
        reportPress(event.lngLat);
      }
    });
    reportCamera(newMap);
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (!map) {
      return;
    }
    const subscription = map.on('style.load', () =>
      setLoadedColorScheme(colorScheme),
    );
    map.setStyle(basemapStyle, { diff: false });
    return () => {
      subscription.unsubscribe();
      setLoadedColorScheme(undefined);
    };
  }, [map, colorScheme, basemapStyle]);

  useEffect(() => {
    if (transition) {
      map?.easeTo({
        center: transition.center,
        zoom: transition.zoom,
        duration: transition.durationMs,
        ...(transition.easing === 'linear' && { easing: progress => progress }),
      });
    }
  }, [map, transition]);

  if (!isSupported) {
    return props.fallback;
  }
  const style = {
    '--attribution-bottom': `${attributionOffset.bottom}px`,
    '--attribution-left': `${attributionOffset.left}px`,
    '--attribution-right': `${props.isInteractive ? BUTTON_COLUMN_WIDTH : attributionOffset.left}px`,
  } as CSSProperties;
  return (
    <div className="map-surface" data-color-scheme={colorScheme} style={style}>
      <div ref={containerRef} />
      <MapLibreContext value={map}>
        {hasMapboxTiles(basemapStyle) && <MapboxLogo />}
        <IsStyleLoadedContext value={loadedColorScheme === colorScheme}>
          <MapElementsContext value={ELEMENTS}>
            {props.children}
          </MapElementsContext>
        </IsStyleLoadedContext>
      </MapLibreContext>
    </div>
  );
}
