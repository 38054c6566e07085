import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ReceivedInvite,
  useAcceptInvite,
  useDeclineInvite,
} from '../../api/invites';
import { useIsOnline } from '../../api/reachability';
import {
  Button,
  Card,
  confirmAction,
  Heading,
  IconCircle,
  showErrorToast,
  showToast,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { RoleBadge } from '../members/RolePicker';

interface InviteCardProps {
  invite: ReceivedInvite;
  onJoin(fleetId: string): void;
}

export function InviteCard({ invite, onJoin }: InviteCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acceptance = useAcceptInvite();
  const declination = useDeclineInvite();
  const { id, fleetName, role, inviterName, inviterEmail } = invite;

  async function acceptInvite() {
    try {
      onJoin((await acceptance.mutateAsync(id)).id);
      showToast(t('fleets.invites.joined', { fleetName }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function declineInvite() {
    const isConfirmed = await confirmAction({
      title: t('fleets.invites.declineTitle'),
      message: t('fleets.invites.declineMessage', { fleetName }),
      confirmLabel: t('fleets.invites.declineConfirm'),
    });
    if (isConfirmed) {
      await declination
        .mutateAsync(id)
        .then(() => showToast(t('fleets.invites.declined')), showErrorToast);
    }
  }

  return (
    <Card isPadded>
      <View style={styles.row}>
        <IconCircle name="truck" size={48} />
        <View style={styles.fill}>
          <Heading size="subtitle">{fleetName}</Heading>
          <Text size="caption" color="textMuted">
            {t('fleets.invites.from', {
              name: inviterName
                ? `${inviterName} (${inviterEmail})`
                : inviterEmail,
            })}
          </Text>
        </View>
      </View>
      <View style={styles.role}>
        <RoleBadge role={role} />
        <Text color="textMuted">{t(`members.roleDescriptions.${role}`)}</Text>
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('fleets.invites.decline')}
          disabled={!isOnline}
          isBusy={declination.isPending}
          onPress={declineInvite}
          style={styles.fill}
        />
        <Button
          label={t('fleets.invites.accept')}
          disabled={!isOnline}
          isBusy={acceptance.isPending}
          onPress={acceptInvite}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  role: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
