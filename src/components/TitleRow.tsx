import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { Heading, Text } from './Text';

interface TitleRowProps {
  title: string;
  subtitle?: string;
  level?: 1 | 2;
  isLarge?: boolean;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Badges and buttons at the right. */
  children?: ReactNode;
}

/** The title of a screen or a panel. A long name wraps once, and the controls keep their size. */
export function TitleRow({
  title,
  subtitle,
  level = 1,
  isLarge,
  leading,
  style,
  children,
}: TitleRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow, style]}>
      {leading}
      <View
        style={[
          styles.titles,
          isLargeText && styles.largeTitles,
          !leading && styles.inset,
        ]}
      >
        <Heading
          level={level}
          size={isLarge ? 'title' : 'subtitle'}
          numberOfLines={2}
        >
          {title}
        </Heading>
        {subtitle && (
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // In large text, controls that are wider than a round button move below the title.
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  titles: { flex: 1 },
  largeTitles: { minWidth: '55%' },
  inset: { paddingLeft: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
