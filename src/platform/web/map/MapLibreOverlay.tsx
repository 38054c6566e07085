import type { GeoJSONSource } from 'maplibre-gl';
import { use, useEffect, useId } from 'react';
import { POLYGON_FILL_OPACITY, type MapOverlayProps } from '../../map';
import { IsStyleLoadedContext, MapLibreContext } from './MapLibreContext';

export function MapLibreOverlay({ features }: MapOverlayProps) {
  const sourceId = useId();
  const contextMap = use(MapLibreContext);
  const map = use(IsStyleLoadedContext) ? contextMap : null;

  useEffect(() => {
    if (!map) {
      return;
    }
    const fillId = `${sourceId}-fill`;
    const lineId = `${sourceId}-line`;
    map.addSource(sourceId, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
    });
    map.addLayer({
      id: fillId,
      type: 'fill',
      source: sourceId,
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: {
        'fill-color': ['get', 'color'],
        'fill-opacity': POLYGON_FILL_OPACITY,
      },
    });
    map.addLayer({
      id: lineId,
      type: 'line',
      source: sourceId,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    });
    return () => {
      // Removing the map has already removed its sources.
      if (map.getSource(sourceId)) {
        map.removeLayer(lineId).removeLayer(fillId).removeSource(sourceId);
      }
    };
  }, [map, sourceId]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(sourceId)?.setData(features);
  }, [map, sourceId, features]);

  return null;
}
