import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BACKDROP_COLOR,
  createStyles,
  radius,
  sizes,
  spacing,
  useIsWide,
} from '../theme';
import { IconButton } from './Button';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Gives the content a fixed height, for a `List`. Otherwise the content scrolls. */
  isTall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet on a phone, and a dialog on a wide screen. It is open while it is rendered. */
export function Sheet({
  title,
  onClose,
  isTall,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? 0 : -insets.bottom}
        style={[styles.backdrop, isWide && styles.centered]}
      >
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            isWide
              ? styles.dialog
              : { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <View style={styles.header}>
            <Heading size="subtitle" style={styles.title}>
              {title}
            </Heading>
            <IconButton
              icon="xmark"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {isTall ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: BACKDROP_COLOR,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    maxHeight: '88%',
    gap: spacing.md,
    padding: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  dialog: { maxWidth: sizes.formWidth, borderRadius: radius.sheet },
  tall: { height: 640 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.sm },
  fill: { flex: 1 },
}));
