import { useEffect, useRef } from 'react';
import type { MapCamera } from '../../platform/map';
import { GLIDE_DURATION_MS } from './useGlidingCoordinate';
import type { MapViewHandle } from './useMapCamera';

/** Moves the camera at the pace of a gliding marker, which keeps it centred. */
export function useFollowedCamera(
  handle: MapViewHandle,
  camera: MapCamera | undefined,
): void {
  const lat = camera?.center.lat;
  const lon = camera?.center.lon;
  const zoom = camera?.zoom;
  const previousHandleRef = useRef<MapViewHandle>(undefined);

  useEffect(() => {
    if (lat === undefined || lon === undefined) {
      return;
    }
    // The handle changes with the map's size and padding.
    const isSameLayout = previousHandleRef.current === handle;
    previousHandleRef.current = handle;
    handle.centerOn(
      { lat, lon },
      {
        zoom,
        durationMs: isSameLayout ? GLIDE_DURATION_MS : 0,
        easing: 'linear',
      },
    );
  }, [handle, lat, lon, zoom]);
}
