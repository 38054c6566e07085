import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { Place } from '../../../api/places';
import { showToast } from '../../../components';
import { type MapViewHandle, STREET_ZOOM } from '../../../components/map';
import type { Coordinate } from '../../../platform/map';
import { getOutline, MAX_CORNER_COUNT, type Shape } from '../shape';
import type { ShapeDraft } from './useShapeDraft';

// Close enough to keep the two handles of the smallest circle apart.
const MAX_FIT_ZOOM = 17;

/** The edits that involve the map's camera. */
export function useMapEditing(draft: ShapeDraft) {
  const mapRef = useRef<MapViewHandle>(null);
  const [foundPlace, setFoundPlace] = useState<Place>();
  const { shape } = draft;

  function fitShape(fields: Partial<Shape> = {}) {
    mapRef.current?.fitCoordinates(getOutline({ ...shape, ...fields }), {
      maxZoom: MAX_FIT_ZOOM,
    });
  }

  function placePoint(coordinate: Coordinate) {
    if (shape.kind === 'circle') {
      draft.applyEdit({ center: coordinate });
      if (!shape.center) {
        fitShape({ center: coordinate });
      }
    } else if (shape.corners.length < MAX_CORNER_COUNT) {
      draft.addCorner(coordinate);
    } else {
      showToast(t('geofences.editor.cornerLimit', { max: MAX_CORNER_COUNT }), {
        icon: 'circle-exclamation',
        color: 'idle',
      });
    }
  }

  function placePointAtCenter() {
    const camera = mapRef.current?.getCamera();
    if (camera) {
      placePoint(camera.center);
    }
  }

  function showPlace(place: Place) {
    const coordinate = { lat: place.lat, lon: place.lon };
    if (shape.kind === 'circle' && !shape.center) {
      placePoint(coordinate);
    } else {
      setFoundPlace(place);
      mapRef.current?.centerOn(coordinate, { zoom: STREET_ZOOM });
    }
  }

  return {
    mapRef,
    foundPlace,
    fitShape,
    placePoint,
    placePointAtCenter,
    showPlace,
  };
}
