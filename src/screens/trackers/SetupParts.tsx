import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton, showErrorToast, showToast, Text } from '../../components';
import { getPlatform } from '../../platform';
import { createStyles, radius, spacing } from '../../theme';
import { useFormat } from '../../utils/format';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export function Step({ number, text }: { number: number; text: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.stepNumber}>
        <Text size="caption" weight="semibold" color="accentText">
          {useFormat().number(number)}
        </Text>
      </View>
      <Text size="label" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function CopyRow({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function copyText() {
    getPlatform()
      .copyText(text)
      .then(() => showToast(t('trackers.copied', { label })), showErrorToast);
  }

  return (
    <View style={styles.copyRow}>
      <View style={[styles.fill, styles.copyText]}>
        <Text size="caption" color="textMuted">
          {label}
        </Text>
        <Text selectable size="caption" style={styles.code}>
          {text}
        </Text>
      </View>
      <IconButton
        variant="secondary"
        icon="copy"
        color="accentText"
        label={t('trackers.copy', { label })}
        onPress={copyText}
      />
    </View>
  );
}

export function Note({ text }: { text: string }) {
  return (
    <Text size="caption" color="textMuted" style={useStyles().note}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    borderRadius: radius.capsule,
    backgroundColor: colors.accentSubtle,
  },
  copyRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
  },
  copyText: { gap: 2, paddingVertical: spacing.xs },
  code: { fontFamily: MONOSPACE_FONT, lineHeight: 18 },
  note: { paddingHorizontal: spacing.xs },
}));
