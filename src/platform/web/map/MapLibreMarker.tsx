import { Marker, type LngLat } from 'maplibre-gl';
import { use, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinate, MapMarkerProps } from '../../map';
import { MapLibreContext } from './MapLibreContext';

export function toCoordinate(lngLat: LngLat): Coordinate {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}

export function MapLibreMarker({
  coordinate: { lat, lon },
  isRaised,
  drag,
  children,
}: MapMarkerProps) {
  const map = use(MapLibreContext);
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        subpixelPositioning: true,
      }),
  );
  const isDraggable = drag !== undefined;

  const reportDrag = useEffectEvent((name: 'onStart' | 'onMove' | 'onEnd') =>
    drag?.[name]?.(toCoordinate(marker.getLngLat())),
  );
  const reportPress = useEffectEvent(() => drag?.onPress?.());

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lat, lon]);

  useLayoutEffect(() => {
    marker.getElement().style.zIndex = isRaised ? '1' : '';
  }, [marker, isRaised]);

  useLayoutEffect(() => {
    if (!map) {
      return;
    }
    // The children of a fixed marker choose which of their parts take presses.
    marker.getElement().style.pointerEvents = isDraggable ? 'auto' : 'none';
    marker.setDraggable(isDraggable).addTo(map);
    const subscriptions = [
      marker.on('dragstart', () => reportDrag('onStart')),
      marker.on('drag', () => reportDrag('onMove')),
      marker.on('dragend', () => reportDrag('onEnd')),
      marker.on('click', () => reportPress()),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.unsubscribe());
      marker.remove();
    };
  }, [map, marker, isDraggable]);

  return createPortal(children, marker.getElement());
}
