import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Invite,
  useResendInvite,
  useRevokeInvite,
} from '../../api/invites';
import { useIsOnline } from '../../api/reachability';
import {
  Banner,
  Button,
  Card,
  confirmAction,
  IconCircle,
  type IconName,
  ListRow,
  Sheet,
  showErrorToast,
  showToast,
} from '../../components';
import type { ColorName } from '../../theme';
import { getCalendarDate } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import { RowSpinner } from './RowSpinner';

const STATUS_STYLES = {
  queued: { color: 'textMuted', icon: 'paper-plane', tone: 'info' },
  retrying: { color: 'idle', icon: 'clock', tone: 'warning' },
  sent: { color: 'geofenceEnter', icon: 'paper-plane', tone: 'info' },
  failed: { color: 'dangerText', icon: 'circle-exclamation', tone: 'error' },
  expired: { color: 'idle', icon: 'hourglass-end', tone: 'warning' },
} as const satisfies Record<
  string,
  { color: ColorName; icon: IconName; tone: string }
>;

function getInviteStatus(invite: Invite) {
  return invite.isExpired ? 'expired' : invite.deliveryStatus;
}

export function InviteList({ invites }: { invites: Invite[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const resending = useResendInvite();
  const revocation = useRevokeInvite();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedInvite = invites.find(({ id }) => id === selectedId);
  const busyInviteId = [resending, revocation].find(
    ({ isPending }) => isPending,
  )?.variables;

  async function resendInvite({ id, email }: Invite) {
    setSelectedId(null);
    await resending
      .mutateAsync(id)
      .then(
        () => showToast(t('members.invites.sent', { email })),
        showErrorToast,
      );
  }

  async function revokeInvite({ id, email }: Invite) {
    setSelectedId(null);
    const isConfirmed = await confirmAction({
      title: t('members.invites.revoke.title'),
      message: t('members.invites.revoke.message', { email }),
      confirmLabel: t('members.invites.revoke.confirm'),
    });
    if (isConfirmed) {
      await revocation
        .mutateAsync(id)
        .then(
          () => showToast(t('members.invites.revoke.done')),
          showErrorToast,
        );
    }
  }

  function renderSheet(invite: Invite) {
    const status = getInviteStatus(invite);
    const date = format.date(
      getCalendarDate(invite.expiresAt, format.timeZone),
    );
    return (
      <Sheet title={invite.email} onClose={() => setSelectedId(null)}>
        <Banner
          tone={STATUS_STYLES[status].tone}
          message={t(`members.invites.explanations.${status}`, { date })}
        />
        <Button
          label={t('members.invites.resend')}
          icon="paper-plane"
          disabled={!isOnline}
          onPress={() => resendInvite(invite)}
        />
        <Button
          variant="dangerOutline"
          label={t('members.invites.revoke.action')}
          disabled={!isOnline}
          onPress={() => revokeInvite(invite)}
        />
      </Sheet>
    );
  }

  return (
    <Card title={t('members.invites.title')}>
      {invites.map(invite => {
        const status = getInviteStatus(invite);
        const { color, icon } = STATUS_STYLES[status];
        return (
          <ListRow
            key={invite.id}
            leading={<IconCircle name={icon} color={color} />}
            title={invite.email}
            subtitle={`${t(`members.roles.${invite.role}`)} · ${t(`members.invites.statuses.${status}`)}`}
            trailing={invite.id === busyInviteId && <RowSpinner />}
            hasChevron
            onPress={() => setSelectedId(invite.id)}
          />
        );
      })}
      {selectedInvite && renderSheet(selectedInvite)}
    </Card>
  );
}
