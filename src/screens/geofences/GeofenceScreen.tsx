import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Geofence, useGeofence } from '../../api/geofences';
import { QueryContent, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useIsOwner } from '../../store/account';
import { GeofenceEditor } from './editor/GeofenceEditor';
import { GeofenceDetail } from './GeofenceDetail';
import type { GeofencesRoutes } from './routes';

export function AddGeofenceScreen() {
  return <GeofenceEditor />;
}

/** An owner edits the geofence, and a member views it. */
export function GeofenceScreen({
  route,
}: ScreenProps<GeofencesRoutes, 'Geofence'>) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const query = useGeofence(route.params.geofenceId);
  // The editor stays open, with its input, when the geofence leaves the list.
  const [lastSeen, setLastSeen] = useState<Geofence>();
  if (query.data && query.data !== lastSeen) {
    setLastSeen(query.data);
  }

  if (isOwner && lastSeen?.id === route.params.geofenceId) {
    return <GeofenceEditor key={lastSeen.id} geofence={lastSeen} />;
  }
  if (query.data) {
    return <GeofenceDetail geofence={query.data} />;
  }
  return (
    <Screen title={t('geofences.detailTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
