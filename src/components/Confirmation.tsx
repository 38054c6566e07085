import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { type Confirmation, getPlatform } from '../platform';
import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const usePendingConfirmation = create<
  (Confirmation & { resolve(isConfirmed: boolean): void }) | null
>(() => null);

/** Asks before an action. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { showConfirmation } = getPlatform();
  if (showConfirmation) {
    return showConfirmation(confirmation);
  }
  usePendingConfirmation.getState()?.resolve(false);
  return new Promise(resolve =>
    usePendingConfirmation.setState({ ...confirmation, resolve }, true),
  );
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const pending = usePendingConfirmation();
  useEffect(() => () => usePendingConfirmation.setState(null, true), []);
  if (!pending) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = true,
    resolve,
  } = pending;

  function submitAnswer(isConfirmed: boolean) {
    usePendingConfirmation.setState(null, true);
    resolve(isConfirmed);
  }

  return (
    <Sheet title={title} onClose={() => submitAnswer(false)}>
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={() => submitAnswer(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, marginBottom: spacing.sm },
});
