import { useTranslation } from 'react-i18next';
import {
  type Member,
  type Role,
  useChangeRole,
  useRemoveMember,
} from '../../api/members';
import { confirmAction, showErrorToast, showToast } from '../../components';
import { useFleet, useUser } from '../../store/account';
import { getPersonName } from './Avatar';

/** Each action asks first if the user cannot undo it, and reports its result in a toast. */
export function useMemberActions() {
  const { t } = useTranslation();
  const user = useUser();
  const { name: fleet } = useFleet();
  const roleChange = useChangeRole();
  const removal = useRemoveMember();

  function confirmMemberAction(
    action: 'promote' | 'stepDown' | 'leave' | 'remove',
    member: Member,
  ) {
    const values = { fleet, name: getPersonName(member) };
    return confirmAction({
      title: t(`members.${action}.title`, values),
      message: t(`members.${action}.message`, values),
      confirmLabel: t(`members.${action}.confirm`),
      isDestructive: action !== 'promote',
    });
  }

  async function changeRole(member: Member, role: Role) {
    const isOwnRole = member.userId === user.id;
    // Demoting someone else is the one change that the user can always undo.
    const needsConfirmation = role === 'owner' || isOwnRole;
    if (
      !needsConfirmation ||
      (await confirmMemberAction(isOwnRole ? 'stepDown' : 'promote', member))
    ) {
      const message = t(`members.roleChanged.${role}`, {
        name: getPersonName(member),
      });
      await roleChange
        .mutateAsync({ memberId: member.id, role })
        .then(() => showToast(message), showErrorToast);
    }
  }

  async function removeMember(member: Member) {
    const action = member.userId === user.id ? 'leave' : 'remove';
    if (await confirmMemberAction(action, member)) {
      const message = t(`members.${action}.done`, {
        fleet,
        name: getPersonName(member),
      });
      await removal
        .mutateAsync(member.id)
        .then(() => showToast(message), showErrorToast);
    }
  }

  const busyMemberId =
    (roleChange.isPending && roleChange.variables.memberId) ||
    (removal.isPending && removal.variables);
  return { changeRole, removeMember, busyMemberId };
}
