import { useContext, useEffect, useRef } from 'react';
import { useIsNewSignIn } from '../../api/account';
import { hasPendingInvites, useReceivedInvites } from '../../api/invites';
import { navigationRef } from '../../navigation/openInFleet';
import { AccountContext } from '../../store/account';

/** Opens Accept invite once: after a sign-in, or at launch if the user has no fleet to show. */
export function useInviteOffer(): void {
  const { fleet } = useContext(AccountContext);
  const isNewSignIn = useIsNewSignIn();
  const { data: invites } = useReceivedInvites();
  const hasDecided = useRef(false);

  useEffect(() => {
    if (!invites || hasDecided.current) {
      return;
    }
    hasDecided.current = true;
    const isOpen = navigationRef.getCurrentRoute()?.name === 'AcceptInvite';
    if (hasPendingInvites(invites) && (isNewSignIn || !fleet) && !isOpen) {
      navigationRef.navigate('AcceptInvite');
    }
  }, [invites, isNewSignIn, fleet]);
}
