import { t } from 'i18next';
import { Alert } from 'react-native';
import type { Confirmation } from '../types';

/** iOS shows the alert in a window of its own, so it does not depend on any open modal. */
export function showConfirmationAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = t('actions.cancel'),
  isDestructive = true,
}: Confirmation): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]),
  );
}
