import { use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type {
  CameraTransition,
  Coordinate,
  MapCamera,
} from '../../platform/map';
import { durations } from '../../theme';
import { applyPadding, fitCamera, removePadding, type Size } from './camera';
import { MapPaddingContext } from './MapPaddingContext';
import { getViewport, isSameViewport, type Viewport } from './viewport';

type Animation = Partial<Pick<CameraTransition, 'durationMs' | 'easing'>>;

/** Every method works on the part of the map that no other view covers. */
export interface MapViewHandle {
  fitCoordinates: (
    coordinates: readonly Coordinate[],
    options?: Animation & { maxZoom?: number },
  ) => void;
  /** Keeps the current zoom unless `zoom` is given. */
  centerOn: (
    center: Coordinate,
    options?: Animation & { zoom?: number },
  ) => void;
  getCamera: () => MapCamera | undefined;
}

export const STREET_ZOOM = 15;

export function useMapCamera(size: Size) {
  const padding = use(MapPaddingContext);
  const isMotionReduced = useReducedMotion();
  const [transition, setTransition] = useState<CameraTransition>();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const cameraRef = useRef<MapCamera>(undefined);

  const handle = useMemo<MapViewHandle>(() => {
    function moveCamera(
      camera: MapCamera,
      { durationMs = durations.slow, easing = 'ease' }: Animation,
    ) {
      setTransition({
        ...applyPadding(camera, padding),
        durationMs: isMotionReduced ? 0 : durationMs,
        easing,
      });
    }
    return {
      fitCoordinates(coordinates, { maxZoom = STREET_ZOOM, ...rest } = {}) {
        if (coordinates.length > 0) {
          moveCamera(fitCamera(coordinates, size, padding, maxZoom), rest);
        }
      },
      centerOn(center, { zoom = cameraRef.current?.zoom, ...rest } = {}) {
        moveCamera({ center, zoom: zoom ?? STREET_ZOOM }, rest);
      },
      getCamera: () =>
        cameraRef.current && removePadding(cameraRef.current, padding),
    };
  }, [size, padding, isMotionReduced]);

  const handleCameraChange = useCallback(
    (camera: MapCamera) => {
      cameraRef.current = camera;
      const next = getViewport(camera, size);
      setViewport(previous =>
        previous && isSameViewport(previous, next) ? previous : next,
      );
    },
    [size],
  );

  useEffect(() => {
    if (cameraRef.current) {
      handleCameraChange(cameraRef.current);
    }
  }, [handleCameraChange]);

  return { handle, transition, viewport, padding, handleCameraChange };
}
