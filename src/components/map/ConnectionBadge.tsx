import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../api/reachability';
import { useSocket } from '../../api/socket';
import { Badge } from '../Badge';

const COLORS = {
  live: 'moving',
  reconnecting: 'idle',
  offline: 'parked',
} as const;

/** Says whether positions are arriving as they happen. */
export function ConnectionBadge() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const socketStatus = useSocket(state =>
    state.isConnected ? 'live' : 'reconnecting',
  );
  const status = isOnline ? socketStatus : 'offline';
  return (
    <View role="status">
      <Badge label={t(`map.connection.${status}`)} color={COLORS[status]} />
    </View>
  );
}
