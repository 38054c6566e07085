import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/reachability';
import {
  type ColorName,
  getTint,
  radius,
  spacing,
  useIsLargeText,
  useTheme,
} from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { color: 'geofenceEnter', icon: 'circle-info' },
  success: { color: 'accentText', icon: 'circle-check' },
  warning: { color: 'idle', icon: 'triangle-exclamation' },
  error: { color: 'dangerText', icon: 'circle-exclamation' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const isLargeText = useIsLargeText();
  return (
    // The opaque layer keeps the banner readable over the map.
    <View style={[styles.base, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.content,
          isLargeText && styles.wrappingContent,
          { backgroundColor: getTint(colors[color]) },
        ]}
      >
        <Icon name={icon} size={14} color={color} />
        <Text
          role="alert"
          size="label"
          weight="medium"
          color={color}
          style={[styles.message, isLargeText && styles.largeMessage]}
        >
          {message}
        </Text>
        {action && <Button variant="secondary" isCompact {...action} />}
      </View>
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="cloud" message={t('states.offlineBanner')} />
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radius.row, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  wrappingContent: { flexWrap: 'wrap' },
  message: { flex: 1 },
  largeMessage: { minWidth: '75%' },
});
