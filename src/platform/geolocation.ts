import type { GeolocationResult } from './types';

const PERMISSION_DENIED_CODE = 1;

/** The part of the W3C Geolocation API that the browser and the native module share. */
interface Geolocation {
  getCurrentPosition(
    onSuccess: (position: {
      coords: { latitude: number; longitude: number };
    }) => void,
    onError: (error: { code: number }) => void,
    options: { timeout: number; maximumAge: number },
  ): void;
}

export function readPosition(
  geolocation: Geolocation,
): Promise<GeolocationResult> {
  return new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lon: coords.longitude,
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      { timeout: 15_000, maximumAge: 60_000 },
    ),
  );
}
