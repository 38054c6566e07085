import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSocket } from '../api/socket';
import { getPlatform, getStorage } from '../platform';
import { useSession } from '../store/session';
import { useIsForeground } from '../utils/useIsForeground';
import { openTarget } from './presentation';
import { PushInbox } from './PushInbox';

const TOKEN_KEY = 'pushToken';

/** With no vendor to issue a device token, a random one identifies the installation. */
function getInstallationToken(): string {
  const token = getStorage().getItem(TOKEN_KEY) ?? createUuid();
  getStorage().setItem(TOKEN_KEY, token);
  return token;
}

/** Receives and shows pushes while a user is signed in. */
export function usePushNotifications(): void {
  const { pushGateway, notifications } = getPlatform();
  const [inbox] = useState(() => new PushInbox());
  const isForeground = useIsForeground();
  const isConnected = useSocket(state => state.isConnected);

  useEffect(() => inbox.setForeground(isForeground), [inbox, isForeground]);

  useEffect(
    () => pushGateway.onMessage(message => inbox.receiveMessage(message)),
    [pushGateway, inbox],
  );

  useEffect(() => {
    if (isConnected) {
      // The next connection registers again, and e-mail covers the pushes missed until then.
      pushGateway.register(getInstallationToken()).catch(() => {});
    }
  }, [pushGateway, isConnected]);

  useEffect(() => notifications.onPress(openTarget), [notifications]);

  useEffect(
    () =>
      useSession.subscribe(({ userId }) => {
        // The tray would otherwise show this user's vehicles after they sign out.
        if (userId === null) {
          notifications.clearAll();
        }
      }),
    [notifications],
  );
}
