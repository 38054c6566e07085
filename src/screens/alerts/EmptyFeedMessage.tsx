import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FeedFilter } from '../../api/alerts';
import { StateMessage } from '../../components';

interface EmptyFeedMessageProps {
  filter: FeedFilter;
  onClearFilters(): void;
}

export function EmptyFeedMessage({
  filter,
  onClearFilters,
}: EmptyFeedMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filter.type || filter.vehicleId) {
    return (
      <StateMessage
        icon="filter"
        color="textMuted"
        title={t('alerts.noMatchTitle')}
        message={t('alerts.noMatchMessage')}
        action={{ label: t('alerts.filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (filter.isAcknowledged === false) {
    return (
      <StateMessage
        icon="check"
        title={t('alerts.caughtUpTitle')}
        message={t('alerts.caughtUpMessage')}
        action={{ label: t('alerts.showAll'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <StateMessage
      icon="bell"
      title={t('alerts.emptyTitle')}
      message={t('alerts.emptyMessage')}
      action={{
        label: t('alerts.emptyAction'),
        onPress: () => navigation.navigate('NotificationSettings'),
      }}
    />
  );
}
