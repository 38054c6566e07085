import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinate } from '../../platform/map';
import { interpolateCoordinate } from './geometry';

export const GLIDE_DURATION_MS = 1000;

/** Moves toward `target` at a steady speed, rendering on every frame. */
export function useGlidingCoordinate(target: Coordinate): Coordinate {
  const { lat, lon } = target;
  const isMotionReduced = useReducedMotion();
  const [coordinate, setCoordinate] = useState(target);
  const latestRef = useRef(target);

  useEffect(() => {
    const start = latestRef.current;
    if (isMotionReduced || (start.lat === lat && start.lon === lon)) {
      return;
    }
    const end = { lat, lon };
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const fraction = (Date.now() - startTime) / GLIDE_DURATION_MS;
      latestRef.current =
        fraction < 1 ? interpolateCoordinate(start, end, fraction) : end;
      setCoordinate(latestRef.current);
      if (fraction < 1) {
        frameId = requestAnimationFrame(advanceFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, isMotionReduced]);

  return isMotionReduced ? target : coordinate;
}
