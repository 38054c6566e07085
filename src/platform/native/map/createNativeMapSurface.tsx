import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import type { GetBasemapStyle, MapSurfaceProps } from '../../map';
import { MapboxSurface } from './MapboxSurface';

interface Options {
  accessToken: string | undefined;
  /** Replaces Mapbox's hosted styles. */
  getBasemapStyle?: GetBasemapStyle;
}

/** Resolves to whether a map view can be mounted. */
async function initializeMapbox(accessToken: string | undefined) {
  // Mapbox's Android view throws when it is mounted without a token.
  if (!accessToken) {
    return false;
  }
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return true;
}

export function createNativeMapSurface({
  accessToken,
  getBasemapStyle,
}: Options) {
  const initialization = initializeMapbox(accessToken).catch(() => false);

  return function NativeMapSurface(props: MapSurfaceProps) {
    const [isAvailable, setIsAvailable] = useState<boolean>();
    useEffect(() => {
      initialization.then(setIsAvailable);
    }, []);

    if (isAvailable === undefined) {
      return null;
    }
    return isAvailable ? (
      <MapboxSurface {...props} getBasemapStyle={getBasemapStyle} />
    ) : (
      props.fallback
    );
  };
}
