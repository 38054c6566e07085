import type { StyleSpecification } from 'maplibre-gl';

/** Mapbox's terms require its logo wherever a source credits Mapbox. */
export function hasMapboxTiles({ sources }: StyleSpecification): boolean {
  return Object.values(sources).some(
    source =>
      'attribution' in source && source.attribution?.includes('© Mapbox'),
  );
}
