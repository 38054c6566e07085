import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDestination, MapAreas, MapLines } from '../../../components/map';
import { getBearing } from '../../../components/map/geometry';
import type { Coordinate } from '../../../platform/map';
import { useTheme } from '../../../theme';
import { measureRadius } from './radius';
import { SelectionRing, ShapeHandle } from './ShapeHandle';
import type { ShapeDraft } from './useShapeDraft';

const EAST = 90;
const FIRST_SIDE_WIDTH = 2;

function CircleHandles({
  draft,
  center,
}: {
  draft: ShapeDraft;
  center: Coordinate;
}) {
  const { t } = useTranslation();
  const [bearing, setBearing] = useState(EAST);

  function moveEdge(coordinate: Coordinate) {
    setBearing(getBearing(center, coordinate));
    draft.updateShape({ radiusM: measureRadius(center, coordinate) });
  }

  return (
    <>
      <ShapeHandle
        isFilled
        label={t('geofences.editor.center')}
        coordinate={center}
        onStart={draft.startEdit}
        onMove={coordinate => draft.updateShape({ center: coordinate })}
      />
      <ShapeHandle
        label={t('geofences.editor.radiusHandle')}
        coordinate={getDestination(center, draft.shape.radiusM, bearing)}
        onStart={draft.startEdit}
        onMove={moveEdge}
      />
    </>
  );
}

function CornerHandles({ draft }: { draft: ShapeDraft }) {
  const { t } = useTranslation();
  const { corners } = draft.shape;
  const selectedCorner = corners.find(
    (_, index) => index === draft.selectedIndex,
  );
  return (
    <>
      {selectedCorner && <SelectionRing coordinate={selectedCorner} />}
      {corners.map((corner, index) => (
        <ShapeHandle
          key={index}
          label={t('geofences.editor.corner', { number: index + 1 })}
          coordinate={corner}
          onStart={draft.startEdit}
          onMove={coordinate => draft.moveCorner(index, coordinate)}
          onSelect={() => draft.selectCorner(index)}
          onRemove={() => draft.removeCorner(index)}
        />
      ))}
    </>
  );
}

/** The shape being edited and its handles. It belongs inside a `MapView`. */
export function DraftLayer({ draft }: { draft: ShapeDraft }) {
  const { colors } = useTheme();
  const { shape, outline, error } = draft;
  const color = error === 'crossing' ? colors.dangerText : colors.geofenceEnter;
  const areas = useMemo(
    () => [{ coordinates: outline, color }],
    [outline, color],
  );
  const lines = useMemo(
    () =>
      outline.length === 2
        ? [{ coordinates: outline, color, width: FIRST_SIDE_WIDTH }]
        : [],
    [outline, color],
  );
  return (
    <>
      <MapAreas areas={areas} />
      <MapLines lines={lines} />
      {shape.kind === 'polygon' ? (
        <CornerHandles draft={draft} />
      ) : (
        shape.center && <CircleHandles draft={draft} center={shape.center} />
      )}
    </>
  );
}
