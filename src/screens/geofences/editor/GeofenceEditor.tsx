import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Geofence, useSaveGeofence } from '../../../api/geofences';
import { useIsOnline } from '../../../api/reachability';
import {
  Button,
  ConnectionNotice,
  FormError,
  showToast,
  useDiscardGuard,
  usePageTitle,
} from '../../../components';
import {
  MapButton,
  MapScreenLayout,
  SheetScrollView,
} from '../../../components/map';
import { spacing } from '../../../theme';
import { createSubmitHandler } from '../../../utils/forms';
import { EMPTY_SHAPE, getShape } from '../shape';
import { DeleteGeofenceButton } from './DeleteGeofenceButton';
import { EditorMap } from './EditorMap';
import { EditorToolbar } from './EditorToolbar';
import { GeofenceFields } from './GeofenceFields';
import {
  createGeofenceSchema,
  type GeofenceFormValues,
  getDefaultValues,
  toGeofenceSettings,
} from './geofenceForm';
import { ShapeControls } from './ShapeControls';
import { useMapEditing } from './useMapEditing';
import { useShapeDraft } from './useShapeDraft';

const SHEET_HEIGHT = 396;
const FIELD_NAMES = { vehicleIds: 'vehicles' } as const;

export function GeofenceEditor({ geofence }: { geofence?: Geofence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveGeofence = useSaveGeofence(geofence?.id);
  const [initialShape] = useState(geofence ? getShape(geofence) : EMPTY_SHAPE);
  const draft = useShapeDraft(initialShape);
  const {
    mapRef,
    foundPlace,
    fitShape,
    placePoint,
    placePointAtCenter,
    showPlace,
  } = useMapEditing(draft);
  const form = useForm({
    resolver: zodResolver(createGeofenceSchema()),
    defaultValues: getDefaultValues(geofence),
  });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty || draft.canUndo);
  const title = t(geofence ? 'geofences.editor.editTitle' : 'geofences.add');
  usePageTitle(title);

  function closeEditor() {
    releaseGuard();
    navigation.dispatch(StackActions.popTo('Geofences'));
  }

  async function handleSubmit(values: GeofenceFormValues) {
    // ShapeControls shows the draft's error once the form is submitted.
    if (!draft.error) {
      const { name } = await saveGeofence.mutateAsync(
        toGeofenceSettings(values, draft.shape),
      );
      showToast(t('geofences.editor.saved', { name }));
      closeEditor();
    }
  }

  return (
    <MapScreenLayout
      sheetHeight={SHEET_HEIGHT}
      map={
        <EditorMap
          ref={mapRef}
          geofenceId={geofence?.id}
          draft={draft}
          foundPlace={foundPlace}
          onPress={placePoint}
        />
      }
      topControls={
        <EditorToolbar title={title} draft={draft} onSelectPlace={showPlace} />
      }
      mapButtons={
        <>
          {draft.outline.length > 0 && (
            <MapButton
              icon="expand"
              label={t('geofences.showWhole')}
              onPress={() => fitShape()}
            />
          )}
          <MapButton
            icon="crosshairs"
            label={t(
              draft.shape.kind === 'circle'
                ? 'geofences.editor.placeCircle'
                : 'geofences.editor.placeCorner',
            )}
            onPress={placePointAtCenter}
          />
        </>
      }
    >
      <View style={styles.shapeControls}>
        <ShapeControls
          draft={draft}
          isSubmitted={isSubmitted}
          onResized={radiusM => fitShape({ radiusM })}
        />
      </View>
      <SheetScrollView contentContainerStyle={styles.fields}>
        <GeofenceFields control={form.control} />
      </SheetScrollView>
      <View style={styles.footer}>
        <FormError control={form.control} />
        <ConnectionNotice />
        <View style={styles.buttons}>
          {geofence && (
            <DeleteGeofenceButton geofence={geofence} onDeleted={closeEditor} />
          )}
          <Button
            label={t('geofences.editor.save')}
            disabled={!isOnline}
            isBusy={isSubmitting}
            onPress={createSubmitHandler(form, handleSubmit, FIELD_NAMES)}
            style={styles.saveButton}
          />
        </View>
      </View>
    </MapScreenLayout>
  );
}

const styles = StyleSheet.create({
  shapeControls: { paddingHorizontal: spacing.md },
  fields: { paddingTop: spacing.xs, paddingBottom: 0 },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  saveButton: { flex: 1 },
});
