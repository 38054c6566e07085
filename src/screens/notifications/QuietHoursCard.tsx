import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NotificationPreferences } from '../../api/notifications';
import {
  Card,
  DateTimeField,
  FieldRow,
  SwitchRow,
  Text,
} from '../../components';
import { spacing } from '../../theme';

const DEFAULT_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_HOURS = { quietStart: null, quietEnd: null };

type Hours = typeof DEFAULT_HOURS;

interface HourFieldsProps {
  savedHours: Hours;
  onChange(hours: Hours): void;
}

function HourFields({ savedHours, onChange }: HourFieldsProps) {
  const { t } = useTranslation();
  // Equal times stay in the fields, unsaved, until the user changes one.
  const [invalidHours, setInvalidHours] = useState<Hours>();
  const hours = invalidHours ?? savedHours;

  function changeHours(next: Hours) {
    const isValid = next.quietStart !== next.quietEnd;
    setInvalidHours(isValid ? undefined : next);
    if (isValid) {
      onChange(next);
    }
  }

  return (
    <View style={styles.hours}>
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t('notifications.quietHours.start')}
          value={hours.quietStart}
          onChange={quietStart => changeHours({ ...hours, quietStart })}
        />
        <DateTimeField
          mode="time"
          label={t('notifications.quietHours.end')}
          value={hours.quietEnd}
          error={invalidHours && t('notifications.quietHours.equalTimes')}
          onChange={quietEnd => changeHours({ ...hours, quietEnd })}
        />
      </FieldRow>
      <Text size="caption" color="textMuted" style={styles.hint}>
        {t('notifications.quietHours.timeZoneHint')}
      </Text>
    </View>
  );
}

interface QuietHoursCardProps {
  preferences: NotificationPreferences;
  disabled: boolean;
  onChange(changes: Partial<NotificationPreferences>): void;
}

export function QuietHoursCard({
  preferences: { quietStart, quietEnd, allowsUnauthorizedUseWhenQuiet },
  disabled,
  onChange,
}: QuietHoursCardProps) {
  const { t } = useTranslation();
  const hours = quietStart && quietEnd ? { quietStart, quietEnd } : undefined;
  return (
    <Card title={t('notifications.quietHours.title')}>
      <SwitchRow
        icon="moon"
        title={t('notifications.quietHours.enable')}
        subtitle={t('notifications.quietHours.hint')}
        value={!!hours}
        disabled={disabled}
        onChange={isEnabled => onChange(isEnabled ? DEFAULT_HOURS : NO_HOURS)}
      />
      {hours && (
        <>
          <HourFields savedHours={hours} onChange={onChange} />
          <SwitchRow
            icon="key"
            iconColor="unauthorizedUse"
            title={t('notifications.quietHours.exception')}
            subtitle={t('notifications.quietHours.exceptionHint')}
            value={allowsUnauthorizedUseWhenQuiet}
            disabled={disabled}
            onChange={value =>
              onChange({ allowsUnauthorizedUseWhenQuiet: value })
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hours: { gap: spacing.sm, paddingVertical: spacing.xs },
  hint: { paddingHorizontal: 6 },
});
