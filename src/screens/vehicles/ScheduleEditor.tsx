import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  FieldError,
  FieldRow,
  FormDateTimeField,
  FormSwitchRow,
} from '../../components';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import type { VehicleFormInput, VehicleFormOutput } from './vehicleForm';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface ScheduleEditorProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
}

function DayChips({ control }: ScheduleEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({
    control,
    name: 'allowedSchedule.days',
  });
  const toggleDay = (day: number) =>
    field.onChange(
      ISO_WEEKDAYS.filter(
        other => field.value.includes(other) !== (other === day),
      ),
    );
  return (
    <>
      <View
        role="group"
        aria-label={t('vehicles.form.days')}
        style={styles.days}
      >
        {ISO_WEEKDAYS.map(day => (
          <Chip
            key={day}
            role="checkbox"
            label={format.isoWeekday(day)}
            aria-label={format.longIsoWeekday(day)}
            isSelected={field.value.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.day}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function ScheduleEditor({ control }: ScheduleEditorProps) {
  const { t } = useTranslation();
  const hasSchedule = useWatch({ control, name: 'hasSchedule' });
  return (
    <Card title={t('vehicles.form.schedule')}>
      <FormSwitchRow
        control={control}
        name="hasSchedule"
        icon="key"
        iconColor="unauthorizedUse"
        title={t('vehicles.form.restrict')}
        subtitle={t('vehicles.form.restrictHint')}
      />
      {hasSchedule && (
        <>
          <View style={styles.fields}>
            <DayChips control={control} />
            <FieldRow>
              <FormDateTimeField
                control={control}
                name="allowedSchedule.start"
                mode="time"
                label={t('vehicles.form.start')}
              />
              <FormDateTimeField
                control={control}
                name="allowedSchedule.end"
                mode="time"
                label={t('vehicles.form.end')}
              />
            </FieldRow>
          </View>
          <FormSwitchRow
            control={control}
            name="allowedSchedule.endsNextDay"
            icon="moon"
            title={t('vehicles.form.endsNextDay')}
            subtitle={t('vehicles.form.endsNextDayHint')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    flexGrow: 1,
    minWidth: 44,
    maxWidth: 96,
    paddingHorizontal: spacing.xs,
  },
});
