import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSentInvites } from '../../api/invites';
import { type Member, useMembers } from '../../api/members';
import { refetchResources } from '../../api/queryClient';
import { useIsOnline } from '../../api/reachability';
import {
  Button,
  IconButton,
  QueryContent,
  Screen,
  StateMessage,
} from '../../components';
import { useFleet, useIsOwner, useUser } from '../../store/account';
import { InviteList } from './InviteList';
import { isSoleOwner, MemberList } from './MemberList';
import { useMemberActions } from './useMemberActions';

function SentInvites({ isAlone }: { isAlone: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const invitesQuery = useSentInvites(useFleet().id);
  return (
    <QueryContent query={invitesQuery} skeletonHeights={[120]}>
      {invites =>
        invites.length > 0 ? (
          <InviteList invites={invites} />
        ) : (
          isAlone && (
            <StateMessage
              icon="user-plus"
              title={t('members.invites.emptyTitle')}
              message={t('members.invites.emptyMessage')}
              action={{
                label: t('members.invites.emptyAction'),
                icon: 'plus',
                disabled: !isOnline,
                onPress: () => navigation.navigate('InviteMember'),
              }}
            />
          )
        )
      }
    </QueryContent>
  );
}

function LeaveButton({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const { removeMember, busyMemberId } = useMemberActions();
  const ownMembership = members.find(({ userId }) => userId === user.id);
  if (!ownMembership || isSoleOwner(ownMembership, members)) {
    return null;
  }
  return (
    <Button
      variant="dangerOutline"
      icon="right-from-bracket"
      label={t('members.leave.action')}
      disabled={!isOnline}
      isBusy={busyMemberId === ownMembership.id}
      onPress={() => removeMember(ownMembership)}
    />
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fleet = useFleet();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const membersQuery = useMembers(fleet.id);
  return (
    <Screen
      title={t('members.title')}
      subtitle={fleet.name}
      onRefresh={() => refetchResources('members', 'invites')}
      actions={
        isOwner && (
          <IconButton
            variant="primary"
            icon="plus"
            label={t('members.invite.title')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <QueryContent query={membersQuery} skeletonHeights={[190, 120]}>
        {members => (
          <>
            <MemberList members={members} />
            {isOwner && <SentInvites isAlone={members.length === 1} />}
            <LeaveButton members={members} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
