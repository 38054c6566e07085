import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/members';
import { useIsOnline } from '../../api/reachability';
import { Banner, Button, Card, ListRow, Sheet } from '../../components';
import { useIsOwner, useUser } from '../../store/account';
import { Avatar, getPersonName } from './Avatar';
import { RolePicker } from './RolePicker';
import { RowSpinner } from './RowSpinner';
import { useMemberActions } from './useMemberActions';

const ROLES_IN_LIST_ORDER = ['owner', 'member'] as const;

function compareNames(first: Member, second: Member): number {
  return getPersonName(first).localeCompare(getPersonName(second));
}

export function isSoleOwner(member: Member, members: Member[]): boolean {
  return (
    member.role === 'owner' &&
    members.filter(({ role }) => role === 'owner').length === 1
  );
}

export function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const { changeRole, removeMember, busyMemberId } = useMemberActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedId);
  const closeSheet = () => setSelectedId(null);

  function renderActions(member: Member) {
    if (!isOnline) {
      return (
        <Banner
          tone="warning"
          icon="cloud"
          message={t('states.needsConnection')}
        />
      );
    }
    if (isSoleOwner(member, members)) {
      return <Banner message={t('members.soleOwner')} />;
    }
    return (
      <>
        <RolePicker
          value={member.role}
          onChange={role => {
            closeSheet();
            if (role !== member.role) {
              changeRole(member, role);
            }
          }}
        />
        <Button
          variant="dangerOutline"
          label={t(
            member.userId === user.id
              ? 'members.leave.action'
              : 'members.remove.action',
          )}
          onPress={() => {
            closeSheet();
            removeMember(member);
          }}
        />
      </>
    );
  }

  function renderRow(member: Member) {
    const name = getPersonName(member);
    return (
      <ListRow
        key={member.id}
        leading={<Avatar person={member} />}
        title={member.userId === user.id ? t('members.you', { name }) : name}
        subtitle={member.displayName ? member.email : undefined}
        trailing={member.id === busyMemberId && <RowSpinner />}
        hasChevron={isOwner}
        onPress={isOwner ? () => setSelectedId(member.id) : undefined}
      />
    );
  }

  return (
    <>
      {ROLES_IN_LIST_ORDER.map(role => {
        const group = members.filter(member => member.role === role);
        return (
          group.length > 0 && (
            <Card
              key={role}
              title={t(`members.groups.${role}`, { count: group.length })}
            >
              {group.sort(compareNames).map(renderRow)}
            </Card>
          )
        );
      })}
      {isOwner && selectedMember && (
        <Sheet title={getPersonName(selectedMember)} onClose={closeSheet}>
          {renderActions(selectedMember)}
        </Sheet>
      )}
    </>
  );
}
