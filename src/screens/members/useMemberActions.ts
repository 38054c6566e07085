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

/** Each action confirms where access is lost, and reports its result in a toast. */
export function useMemberActions() {
  const { t } = useTranslation();
  const user = useUser();
  const { name: fleet } = useFleet();
  const roleChange = useChangeRole();
  const removal = useRemoveMember();

  async function changeRole(member: Member, role: Role) {
    const isConfirmed =
      member.userId !== user.id ||
      (await confirmAction({
        title: t('members.stepDown.title'),
        message: t('members.stepDown.message', { fleet }),
        confirmLabel: t('members.stepDown.confirm'),
      }));
    if (isConfirmed) {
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
    const values = { fleet, name: getPersonName(member) };
    const isConfirmed = await confirmAction({
      title: t(`members.${action}.title`, values),
      message: t(`members.${action}.message`, values),
      confirmLabel: t(`members.${action}.confirm`),
    });
    if (isConfirmed) {
      const message = t(`members.${action}.done`, values);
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
