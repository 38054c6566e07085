import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing } from '../theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: {
    label: string;
    icon?: IconName;
    disabled?: boolean;
    onPress(): void;
  };
  /** Further actions, below the main one. */
  children?: ReactNode;
}

/** The empty, error, offline and no-match states. */
export function StateMessage({
  icon,
  color,
  title,
  message,
  action,
  children,
}: StateMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <IconCircle name={icon} color={color} size={72} />
        <Heading size="title" align="center" style={styles.title}>
          {title}
        </Heading>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function NoMatchMessage({ action }: Pick<StateMessageProps, 'action'>) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="magnifying-glass"
      color="textMuted"
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  title: { marginTop: spacing.sm },
});
