import { lazy, Suspense, type ComponentType } from 'react';
import type { GetBasemapStyle, MapSurfaceProps } from '../../map';
import type { MapLibreSurfaceProps } from './MapLibreSurface';

function FallbackSurface({ fallback }: MapSurfaceProps) {
  return fallback;
}

// MapLibre is larger than the rest of the app, so it loads with the first map.
const LazySurface = lazy<ComponentType<MapLibreSurfaceProps>>(() =>
  import('./MapLibreSurface').then(
    module => ({ default: module.MapLibreSurface }),
    () => ({ default: FallbackSurface }),
  ),
);

export function createWebMapSurface(getBasemapStyle: GetBasemapStyle) {
  return function WebMapSurface(props: MapSurfaceProps) {
    return (
      <Suspense>
        <LazySurface {...props} getBasemapStyle={getBasemapStyle} />
      </Suspense>
    );
  };
}
