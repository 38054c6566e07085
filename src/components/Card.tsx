import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { Button } from './Button';
import { Heading } from './Text';

interface CardProps {
  title?: string;
  action?: { label: string; onPress(): void };
  /** Pads for free content instead of inset rows. */
  isPadded?: boolean;
  children: ReactNode;
}

export function Card({ title, action, isPadded, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title && (
        <View style={styles.header}>
          <Heading style={styles.title}>{title}</Heading>
          {action && <Button variant="text" {...action} />}
        </View>
      )}
      <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.surfaceHeader,
  },
  title: { flex: 1 },
  body: { padding: spacing.sm, gap: spacing.sm },
  padded: { padding: spacing.lg },
}));
