import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirmAction } from './Confirmation';

/** Asks before unsaved input is lost. Call the result after saving, before navigating away. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isReleased.current = true;
  };
}
