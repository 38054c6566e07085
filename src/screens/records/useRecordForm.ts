import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard } from '../../components';

/** What a form for a new or existing record needs: the record's ID, and a way to leave. */
export function useRecordForm(
  existingId: string | undefined,
  hasUnsavedInput: boolean,
) {
  const navigation = useNavigation();
  const releaseGuard = useDiscardGuard(hasUnsavedInput);
  // One ID for all attempts, so that saving twice cannot create two records.
  const [id] = useState(() => existingId ?? createUuid());

  function closeForm() {
    releaseGuard();
    navigation.goBack();
  }

  return { id, closeForm };
}
