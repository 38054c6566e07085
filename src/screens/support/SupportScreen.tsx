import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/reachability';
import { type Ticket, useTickets } from '../../api/tickets';
import {
  Badge,
  Button,
  Card,
  ListRow,
  QueryContent,
  Screen,
  Sheet,
  StateMessage,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

function StatusBadge({ status }: Pick<Ticket, 'status'>) {
  const { t } = useTranslation();
  const label = t(`support.statuses.${status}`);
  return status === 'open' ? (
    <Badge label={label} icon="clock" color="geofenceEnter" />
  ) : (
    <Badge label={label} icon="check" color="textMuted" />
  );
}

function TicketRow({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('support.ticketNumber', { number: ticket.number });
  const sentAt = useFormat().dateTime(ticket.createdAt);
  const badge = <StatusBadge status={ticket.status} />;
  return (
    <>
      <ListRow
        title={ticket.subject}
        subtitle={`${title} · ${sentAt}`}
        detail={badge}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Card isPadded>
            <View style={styles.status}>
              <Text size="caption" color="textMuted">
                {sentAt}
              </Text>
              {badge}
            </View>
            <Text weight="semibold">{ticket.subject}</Text>
            <Text selectable>{ticket.message}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const ticketsQuery = useTickets();
  return (
    <Screen
      title={t('support.title')}
      subtitle={t('support.subtitle')}
      onRefresh={ticketsQuery.refetch}
      footer={
        <Button
          label={t('support.contact')}
          icon="pen"
          variant={ticketsQuery.isLoadingError ? 'secondary' : 'primary'}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <QueryContent query={ticketsQuery} skeletonHeights={[190]}>
        {tickets =>
          tickets.length === 0 ? (
            <StateMessage
              icon="headset"
              title={t('support.emptyTitle')}
              message={t('support.emptyMessage')}
            />
          ) : (
            <Card title={t('support.tickets')}>
              {tickets.map(ticket => (
                <TicketRow key={ticket.number} ticket={ticket} />
              ))}
            </Card>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
