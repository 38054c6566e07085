import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Alert, useAlert } from '../../api/alerts';
import { getErrorStatus } from '../../api/errors';
import {
  BackButton,
  Heading,
  IconCircle,
  QueryContent,
  Screen,
  Text,
  usePageTitle,
} from '../../components';
import {
  MapButton,
  MapPin,
  MapScreenLayout,
  MapView,
  type MapViewHandle,
  SheetScrollView,
} from '../../components/map';
import { openInFleet } from '../../navigation/openInFleet';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import type { Coordinate } from '../../platform/map';
import { useFleet } from '../../store/account';
import { spacing, useIsWide, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { GeofenceAreas } from '../geofences/GeofenceAreas';
import { AlertDetails } from './AlertDetails';
import { getAlertTitle } from './alertText';
import { ALERT_APPEARANCE } from './alertTypes';
import type { AlertsRoutes } from './routes';

const SHEET_HEIGHT = 400;
const SKELETON_HEIGHTS = [56, 62, 62, 52];

function AlertHeading({ alert, level }: { alert: Alert; level: 1 | 2 }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, color } = ALERT_APPEARANCE[alert.type];
  return (
    <View style={styles.heading}>
      <IconCircle name={icon} color={color} size={44} />
      <View style={styles.titles}>
        <Heading level={level} size="subtitle" numberOfLines={3}>
          {getAlertTitle(alert, format)}
        </Heading>
        <Text size="caption" color="textMuted">
          {`${t(`alerts.types.${alert.type}`)} · ${format.dateTime(alert.ts)}`}
        </Text>
      </View>
    </View>
  );
}

function AlertMap({ alert, position }: { alert: Alert; position: Coordinate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const { icon, color } = ALERT_APPEARANCE[alert.type];
  usePageTitle(t('alerts.detail.title'));

  return (
    <MapScreenLayout
      sheetHeight={SHEET_HEIGHT}
      map={
        <MapView ref={mapRef} initialCoordinates={[position]}>
          {alert.geofenceId && <GeofenceAreas />}
          <MapPin
            coordinate={position}
            label={t(`alerts.types.${alert.type}`)}
            icon={icon}
            color={colors[color]}
          />
        </MapView>
      }
      topControls={
        <BackButton variant={useIsWide() ? 'surface' : 'floating'} />
      }
      header={<AlertHeading alert={alert} level={1} />}
      mapButtons={
        <MapButton
          icon="crosshairs"
          label={t('alerts.detail.center')}
          onPress={() => mapRef.current?.centerOn(position)}
        />
      }
    >
      <SheetScrollView>
        <AlertDetails alert={alert} />
      </SheetScrollView>
    </MapScreenLayout>
  );
}

export function AlertScreen({ route }: ScreenProps<AlertsRoutes, 'Alert'>) {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const query = useAlert(alertId);
  const alert = getErrorStatus(query.error) === 404 ? undefined : query.data;
  const openFleetId = useFleet().id;
  const fleetId = alert?.fleetId ?? openFleetId;

  useEffect(() => {
    // A link in a mail can name an alert of another of the user's fleets.
    if (fleetId !== openFleetId) {
      openInFleet(fleetId, 'Alert', { alertId });
    }
  }, [alertId, fleetId, openFleetId]);

  if (alert && alert.lat !== null && alert.lon !== null) {
    const position = { lat: alert.lat, lon: alert.lon };
    return <AlertMap key={alertId} alert={alert} position={position} />;
  }
  return (
    <Screen title={t('alerts.detail.title')}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {data => (
          <>
            <AlertHeading alert={data} level={2} />
            <AlertDetails alert={data} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
