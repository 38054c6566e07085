import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing, useIsWide } from '../theme';
import { OfflineBanner } from './Banner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the header while the content scrolls: search, filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard: the main button of a form. */
  footer?: ReactNode;
  /** False if the content is a `List`, which scrolls itself. */
  isScrollable?: boolean;
  maxWidth?: number;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The frame of a screen: safe areas, header, offline banner, keyboard avoidance. */
export function Screen({
  toolbar,
  footer,
  isScrollable = true,
  maxWidth = sizes.contentWidth,
  onRefresh,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshControl = useRefreshControl(onRefresh);
  const hasTabBar = header.isTab && !isWide;
  // The keyboard covers this inset, so the footer does not keep it while typing.
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
          },
        ]}
      >
        <View style={[column, styles.top]}>
          <ScreenHeader {...header} />
          <OfflineBanner />
          {toolbar}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            style={isWide && !!footer && styles.aboveFooter}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  top: { paddingVertical: spacing.md },
  // On a tall window, the footer follows the content instead of the window's bottom edge.
  aboveFooter: { flexGrow: 0 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
