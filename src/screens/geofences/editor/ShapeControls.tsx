import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldError, Text } from '../../../components';
import { Slider } from '../../../components/Slider';
import { sizes, spacing } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { formatRadius } from '../describeGeofence';
import { MAX_CORNER_COUNT } from '../shape';
import { fromSliderFraction, toSliderFraction } from './radius';
import type { ShapeDraft } from './useShapeDraft';

// About 12% of the radius, which is more than its rounding.
const SLIDER_STEP = 1 / 60;

interface ShapeControlsProps {
  draft: ShapeDraft;
  /** An unfinished shape is an error only once the user has tried to save. */
  isSubmitted: boolean;
  onResized(radiusM: number): void;
}

function RadiusSlider({
  draft,
  onResized,
}: Omit<ShapeControlsProps, 'isSubmitted'>) {
  const { t } = useTranslation();
  const radiusText = formatRadius(useFormat(), draft.shape.radiusM);
  return (
    <>
      <Text aria-hidden size="label" color="textMuted" style={styles.inset}>
        {t('geofences.editor.radius')}
      </Text>
      <View style={styles.fill}>
        <Slider
          label={t('geofences.editor.radius')}
          value={toSliderFraction(draft.shape.radiusM)}
          valueText={radiusText}
          step={SLIDER_STEP}
          onStart={draft.startEdit}
          onChange={fraction =>
            draft.updateShape({ radiusM: fromSliderFraction(fraction) })
          }
          onEnd={fraction => onResized(fromSliderFraction(fraction))}
        />
      </View>
      <Text
        weight="semibold"
        align="right"
        style={[styles.inset, styles.radius]}
      >
        {radiusText}
      </Text>
    </>
  );
}

function ShapeStatus({
  draft: { shape, error },
  isSubmitted,
}: Omit<ShapeControlsProps, 'onResized'>) {
  const { t } = useTranslation();
  if (error === 'crossing' || (error && isSubmitted)) {
    return <FieldError message={t(`geofences.editor.errors.${error}`)} />;
  }
  return (
    <Text
      aria-live="polite"
      size="caption"
      color="textMuted"
      style={styles.inset}
    >
      {shape.kind === 'circle'
        ? t('geofences.editor.circleHint')
        : t('geofences.editor.polygonHint', {
            total: shape.corners.length,
            max: MAX_CORNER_COUNT,
          })}
    </Text>
  );
}

/** The radius slider of a circle, or else what to do next. */
export function ShapeControls({
  draft,
  isSubmitted,
  onResized,
}: ShapeControlsProps) {
  const { t } = useTranslation();
  const { shape, selectedIndex } = draft;
  return (
    <View style={styles.row}>
      {shape.kind === 'circle' && shape.center ? (
        <RadiusSlider draft={draft} onResized={onResized} />
      ) : (
        <View style={styles.fill}>
          <ShapeStatus draft={draft} isSubmitted={isSubmitted} />
        </View>
      )}
      {selectedIndex !== undefined && (
        <Button
          isCompact
          variant="dangerOutline"
          icon="trash"
          label={t('geofences.editor.removeCorner', {
            number: selectedIndex + 1,
          })}
          onPress={() => draft.removeCorner(selectedIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  fill: { flex: 1 },
  inset: { paddingHorizontal: 6 },
  radius: { minWidth: 72 },
});
