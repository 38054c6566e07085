import { MarkerView, PointAnnotation } from '@rnmapbox/maps';
import { useId } from 'react';
import type { MapMarkerProps } from '../../map';
import { toCoordinate, toPosition } from './positions';

export function MapboxMarker({
  coordinate,
  isRaised,
  drag,
  children,
}: MapMarkerProps) {
  const id = useId();

  if (!drag) {
    return (
      <MarkerView
        coordinate={toPosition(coordinate)}
        isSelected={isRaised}
        allowOverlap
        // A label or a ring must not block the map, or a draggable marker beneath it.
        pointerEvents="box-none"
      >
        <>{children}</>
      </MarkerView>
    );
  }
  return (
    <PointAnnotation
      id={id}
      coordinate={toPosition(coordinate)}
      draggable
      onSelected={drag.onPress}
      onDragStart={drag.onStart}
      onDrag={({ geometry }) => drag.onMove(toCoordinate(geometry.coordinates))}
      onDragEnd={({ geometry }) =>
        drag.onEnd?.(toCoordinate(geometry.coordinates))
      }
    >
      <>{children}</>
    </PointAnnotation>
  );
}
