import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkReachability } from '../../api/reachability';
import {
  getServerUrl,
  isServerUrlAllowed,
  parseServerUrl,
} from '../../api/serverUrl';
import { Button, Sheet, TextField } from '../../components';
import { updatePreferences } from '../../store/preferences';

/** Shows and changes the server's address. It asks at once if the build has no default. */
export function ServerAddress() {
  const { t } = useTranslation();
  const serverUrl = getServerUrl();
  const [isEditing, setIsEditing] = useState(serverUrl === '');
  const [text, setText] = useState(serverUrl);
  const [error, setError] = useState<string>();

  function saveAddress() {
    const url = parseServerUrl(text);
    if (!url || !isServerUrlAllowed(url)) {
      setError(t(url ? 'auth.server.insecure' : 'auth.server.invalid'));
      return;
    }
    updatePreferences({ serverUrl: url });
    checkReachability();
    setError(undefined);
    setIsEditing(false);
  }

  return (
    <>
      <Button
        variant="text"
        icon="server"
        label={serverUrl.replace('https://', '') || t('auth.server.choose')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title={t('auth.server.title')}
          onClose={() => setIsEditing(false)}
          footer={<Button label={t('actions.save')} onPress={saveAddress} />}
        >
          <TextField
            label={t('auth.server.label')}
            hint={t('auth.server.hint')}
            placeholder={t('auth.server.placeholder')}
            value={text}
            error={error}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setText}
            onSubmitEditing={saveAddress}
          />
        </Sheet>
      )}
    </>
  );
}
