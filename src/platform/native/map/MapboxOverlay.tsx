import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { useId } from 'react';
import { POLYGON_FILL_OPACITY, type MapOverlayProps } from '../../map';

export function MapboxOverlay({ features }: MapOverlayProps) {
  const sourceId = useId();
  return (
    <ShapeSource id={sourceId} shape={features}>
      <FillLayer
        id={`${sourceId}-fill`}
        filter={['==', ['geometry-type'], 'Polygon']}
        style={{
          fillColor: ['get', 'color'],
          fillOpacity: POLYGON_FILL_OPACITY,
        }}
      />
      <LineLayer
        id={`${sourceId}-line`}
        style={{
          lineColor: ['get', 'color'],
          lineWidth: ['get', 'width'],
          lineCap: 'round',
          lineJoin: 'round',
        }}
      />
    </ShapeSource>
  );
}
