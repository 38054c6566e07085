import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useIsOnline } from '../../api/reachability';
import {
  MAX_IMPORT_BYTES,
  useConfirmImport,
  useDiscardImport,
  usePreviewImport,
  useShareImportTemplate,
} from '../../api/vehicleImports';
import {
  Banner,
  Button,
  ConnectionNotice,
  Screen,
  showErrorToast,
  showToast,
  Skeleton,
} from '../../components';
import { getPlatform } from '../../platform';
import { ImportIntroduction } from './ImportIntroduction';
import { PreviewList } from './PreviewList';

export function VehicleImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const preview = usePreviewImport();
  const confirmation = useConfirmImport();
  const template = useShareImportTemplate();
  const { mutate: discardImport } = useDiscardImport();
  const [errorMessage, setErrorMessage] = useState<string>();
  const importId = preview.data?.id;
  const showError = (error: unknown) => setErrorMessage(getErrorMessage(error));

  // The server deletes an upload that this request misses when the upload expires.
  useEffect(
    () => (importId ? () => discardImport(importId) : undefined),
    [importId, discardImport],
  );

  async function chooseFile() {
    const file = await getPlatform().files.pickCsv();
    if (!file) {
      return;
    }
    if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
      preview.reset();
      setErrorMessage(t('vehicleImport.tooLarge'));
      return;
    }
    setErrorMessage(undefined);
    preview.mutate(file, { onError: showError });
  }

  function confirmImport(id: string) {
    setErrorMessage(undefined);
    confirmation.mutate(id, {
      onSuccess({ importedCount }) {
        showToast(t('vehicleImport.imported', { count: importedCount }));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return (
    <Screen
      title={t('vehicleImport.title')}
      subtitle={preview.variables?.name}
      isScrollable={!preview.data}
      toolbar={errorMessage && <Banner tone="error" message={errorMessage} />}
      footer={
        <>
          <ConnectionNotice />
          {importId && (
            <Button
              label={t('vehicleImport.confirm', {
                count: preview.data?.rows.length,
              })}
              disabled={!isOnline}
              isBusy={confirmation.isPending}
              onPress={() => confirmImport(importId)}
            />
          )}
          <Button
            variant={importId ? 'secondary' : 'primary'}
            icon="file-arrow-up"
            label={t(
              preview.data
                ? 'vehicleImport.chooseAgain'
                : 'vehicleImport.choose',
            )}
            disabled={!isOnline || confirmation.isPending}
            isBusy={preview.isPending}
            onPress={() => chooseFile().catch(showError)}
          />
        </>
      }
    >
      {preview.data && <PreviewList preview={preview.data} />}
      {preview.isPending && <Skeleton />}
      {(preview.isIdle || preview.isError) && (
        <ImportIntroduction
          onGetTemplate={() =>
            template.mutate(undefined, { onError: showErrorToast })
          }
        />
      )}
    </Screen>
  );
}
