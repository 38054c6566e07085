import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { TitleRow } from './TitleRow';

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
    <TitleRow
      title={title}
      subtitle={subtitle}
      isLarge={isTab}
      leading={!isTab && <BackButton />}
      style={styles.header}
    >
      {actions}
    </TitleRow>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 48 } });
