import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './Button';
import { Heading, Text } from './Text';

/** Names the browser tab. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

export function BackButton(props: Partial<ComponentProps<typeof IconButton>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <IconButton
      icon="arrow-left"
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  ) : null;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen has a larger title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  actions,
}: ScreenHeaderProps) {
  usePageTitle(title);
  return (
    <View style={styles.header}>
      {!isTab && <BackButton />}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        <Heading
          level={1}
          size={isTab ? 'title' : 'subtitle'}
          numberOfLines={1}
        >
          {title}
        </Heading>
        {subtitle && (
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
  },
  titles: { flex: 1 },
  tabTitles: { paddingLeft: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
