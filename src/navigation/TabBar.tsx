import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnacknowledgedCount } from '../api/alerts';
import { Icon, type IconName, Logo, Text, Touchable } from '../components';
import { createStyles, radius, spacing } from '../theme';
import { navigationRef } from './openInFleet';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const MAX_BADGE_COUNT = 99;
const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Map', icon: 'map-location-dot' },
  { name: 'Vehicles', icon: 'truck' },
  { name: 'Alerts', icon: 'bell' },
  { name: 'Reports', icon: 'chart-simple' },
  { name: 'More', icon: 'ellipsis' },
];

interface TabBarProps {
  activeName: string;
  /** A column at the left of a wide screen, instead of a row at the bottom. */
  isRail?: boolean;
}

export function TabBar({ activeName, isRail }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const alertCount = useUnacknowledgedCount();

  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={
        isRail
          ? [
              styles.rail,
              { paddingTop: insets.top + spacing.lg, marginLeft: insets.left },
            ]
          : [styles.bar, { paddingBottom: insets.bottom + 6 }]
      }
    >
      {isRail && <Logo size={44} />}
      <View role="tablist" style={isRail ? styles.column : styles.row}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'accentText' : 'textMuted';
          const label = t(`tabs.${name}`);
          const count = name === 'Alerts' ? alertCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={
                count > 0 ? t('tabs.withBadge', { name: label, count }) : label
              }
              onPress={() =>
                navigationRef.navigate('Tabs', { screen: name }, { pop: true })
              }
              style={[styles.tab, !isRail && styles.barTab]}
            >
              <View
                style={[styles.indicator, isActive && styles.activeIndicator]}
              >
                <Icon name={icon} size={18} color={color} />
                {count > 0 && (
                  <View style={styles.badge}>
                    <Text
                      size="caption"
                      weight="semibold"
                      color="onDanger"
                      maxFontSizeMultiplier={1}
                    >
                      {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                size="caption"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  rail: {
    width: 88,
    alignItems: 'center',
    gap: 36,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row' },
  column: { gap: 20 },
  tab: { alignItems: 'center', gap: 3 },
  barTab: { flex: 1 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: 'transparent',
  },
  activeIndicator: { backgroundColor: colors.accentSubtle },
  badge: {
    position: 'absolute',
    top: -4,
    left: 34,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.capsule,
    backgroundColor: colors.danger,
  },
}));
