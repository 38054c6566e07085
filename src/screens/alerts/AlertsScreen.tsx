import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type FeedFilter,
  MAX_UNACKNOWLEDGED_COUNT,
  useAlertFeed,
  useUnacknowledgedAlerts,
} from '../../api/alerts';
import { refetchResources } from '../../api/queryClient';
import { useIsOnline } from '../../api/reachability';
import { Button, QueryContent, Screen, showErrorToast } from '../../components';
import type { TabParams } from '../../navigation/routes';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useUser } from '../../store/account';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { VerifyEmailBanner } from '../account/VerifyEmailBanner';
import { PermissionPrompt } from '../notifications/PermissionBanner';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { AlertFeed } from './AlertFeed';
import { AlertFilters } from './AlertFilters';
import { ALERT_TYPES } from './alertTypes';
import { EmptyFeedMessage } from './EmptyFeedMessage';

const SKELETON_HEIGHTS = [48, 62, 62, 62, 62, 62, 62];

/** Asks for one thing at a time that alerts need to reach the user outside the app. */
function DeliveryPrompt() {
  const { isEmailVerified } = useUser();
  const permission = useNotificationPermission();
  if (isEmailVerified && permission !== 'undetermined') {
    return null;
  }
  return (
    <View style={styles.prompt}>
      {isEmailVerified ? <PermissionPrompt /> : <VerifyEmailBanner />}
    </View>
  );
}

export function AlertsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Alerts'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  // The route holds the filter, so that opening the tab for a vehicle replaces all of it.
  const { vehicleId, type, status } = route.params ?? {};
  const filter: FeedFilter = {
    vehicleId,
    // A URL can hold any text.
    type: ALERT_TYPES.find(knownType => knownType === type),
    isAcknowledged: status === 'unacknowledged' ? false : undefined,
  };
  const { query, dropOlderPages } = useAlertFeed(filter, useIsFocused());
  const unacknowledged = useUnacknowledgedAlerts(filter);
  const count = unacknowledged?.count ?? 0;
  const countText =
    count < MAX_UNACKNOWLEDGED_COUNT
      ? format.number(count)
      : `${format.number(MAX_UNACKNOWLEDGED_COUNT - 1)}+`;

  function setFilter(next: FeedFilter) {
    navigation.setParams({
      vehicleId: next.vehicleId,
      type: next.type,
      status: next.isAcknowledged === false ? 'unacknowledged' : undefined,
    });
  }

  function loadOlderAlerts() {
    query
      .fetchNextPage({ cancelRefetch: false, throwOnError: true })
      .catch(showErrorToast);
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('tabs.Alerts')}
      actions={
        unacknowledged &&
        count > 0 &&
        query.data && (
          <AcknowledgeAllButton {...{ filter, unacknowledged, countText }} />
        )
      }
      toolbar={
        <AlertFilters
          filter={filter}
          countText={count > 0 ? countText : undefined}
          onChange={setFilter}
        />
      }
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {alerts => (
          <AlertFeed
            // A new filter starts at the top.
            key={JSON.stringify(filter)}
            alerts={alerts}
            onRefresh={() => refetchResources('alerts')}
            onStartReached={dropOlderPages}
            onStartReachedThreshold={0.1}
            onEndReached={query.hasNextPage ? loadOlderAlerts : undefined}
            onEndReachedThreshold={0.5}
            ListHeaderComponent={DeliveryPrompt}
            ListEmptyComponent={
              <EmptyFeedMessage
                filter={filter}
                onClearFilters={() => setFilter({})}
              />
            }
            ListFooterComponent={
              query.hasNextPage ? (
                <Button
                  variant="text"
                  label={t('alerts.showOlder')}
                  isBusy={query.isFetchingNextPage}
                  disabled={!isOnline}
                  onPress={loadOlderAlerts}
                />
              ) : undefined
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
});
