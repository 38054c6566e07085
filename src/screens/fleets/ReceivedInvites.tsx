import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError, getErrorMessage } from '../../api/errors';
import {
  hasPendingInvites,
  useReceivedInvites,
  useVerifyInviteLink,
} from '../../api/invites';
import {
  Banner,
  Button,
  QueryContent,
  Screen,
  Skeleton,
  StateMessage,
} from '../../components';
import { useSignOut } from '../../navigation/useSignOut';
import { AccountContext, useUser } from '../../store/account';
import { VerifyEmailForm } from '../account/VerifyEmailForm';
import { InviteCard } from './InviteCard';
import { useGoHome } from './useGoHome';

const SKELETON_HEIGHTS = [200];

/** `linkToken` proves that the user received the invitation mail, which verifies their address. */
export function ReceivedInvites({ linkToken }: { linkToken?: string }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const { fleet } = useContext(AccountContext);
  const goHome = useGoHome();
  const signOut = useSignOut();
  const invitesQuery = useReceivedInvites();
  const {
    mutate: verifyLink,
    error: linkError,
    isPending: isVerifyingLink,
  } = useVerifyInviteLink();
  const [joinedFleetId, setJoinedFleetId] = useState<string>();

  useEffect(() => {
    if (linkToken) {
      verifyLink(linkToken);
    }
  }, [linkToken, verifyLink]);

  // The map's route exists only once the joined fleet is the open one.
  useEffect(() => {
    if (fleet && fleet.id === joinedFleetId) {
      goHome();
    }
  }, [fleet, joinedFleetId, goHome]);

  const isForOtherAddress =
    getApiError(linkError)?.code === 'invite_for_other_address';
  const leaveLabel = hasPendingInvites(invitesQuery.data)
    ? 'fleets.invites.later'
    : 'fleets.invites.continue';
  return (
    <Screen
      title={t('fleets.invites.title')}
      subtitle={email}
      onRefresh={invitesQuery.refetch}
      footer={
        <Button variant="secondary" label={t(leaveLabel)} onPress={goHome} />
      }
    >
      {linkError && (
        <Banner
          tone="warning"
          message={getErrorMessage(linkError)}
          action={
            isForOtherAddress
              ? { label: t('actions.signOut'), onPress: signOut }
              : undefined
          }
        />
      )}
      {isVerifyingLink ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <QueryContent query={invitesQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {({ results, isVerificationRequired }) => {
            if (isVerificationRequired) {
              return (
                <VerifyEmailForm title={t('fleets.invites.verifyTitle')} />
              );
            }
            if (results.length === 0) {
              return (
                <StateMessage
                  icon="envelope-open"
                  title={t('fleets.invites.emptyTitle')}
                  message={t('fleets.invites.emptyMessage', { email })}
                />
              );
            }
            return results.map(invite => (
              <InviteCard
                key={invite.id}
                invite={invite}
                onJoin={setJoinedFleetId}
              />
            ));
          }}
        </QueryContent>
      )}
    </Screen>
  );
}
