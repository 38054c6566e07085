import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { AccountContext } from '../../store/account';

/** Returns the action that opens the user's first screen. A mailed link has none to go back to. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  const name = useContext(AccountContext).fleet ? 'Tabs' : 'CreateFleet';
  return useCallback(
    () => navigation.reset({ routes: [{ name }] }),
    [navigation, name],
  );
}
