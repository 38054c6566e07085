import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Geofence, useGeofences } from '../../api/geofences';
import { useIsOnline } from '../../api/reachability';
import {
  IconButton,
  List,
  NoMatchMessage,
  QueryContent,
  Screen,
  SearchField,
  StateMessage,
} from '../../components';
import { MapFrame, MapView } from '../../components/map';
import { useIsOwner } from '../../store/account';
import { spacing } from '../../theme';
import { filterByQuery } from '../../utils/search';
import { GeofenceAreas } from './GeofenceAreas';
import { GeofenceRow } from './GeofenceRow';
import { getOutline, getShape } from './shape';

const MIN_SEARCHABLE_COUNT = 8;
const SKELETON_HEIGHTS = [260, 76, 76, 76];

function OverviewMap({ geofences }: { geofences: Geofence[] }) {
  const coordinates = useMemo(
    () => geofences.flatMap(geofence => getOutline(getShape(geofence))),
    [geofences],
  );
  return (
    <MapFrame height={260}>
      {/* The key fits the camera again when a geofence is added or deleted. */}
      <MapView
        key={geofences.length}
        isInteractive={false}
        initialCoordinates={coordinates}
      >
        <GeofenceAreas />
      </MapView>
    </MapFrame>
  );
}

export function GeofencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const query = useGeofences();
  const [searchText, setSearchText] = useState('');
  const count = query.data?.length ?? 0;
  const addAction = {
    label: t('geofences.add'),
    icon: 'plus',
    disabled: !isOnline,
    onPress: () => navigation.navigate('AddGeofence'),
  } as const;

  return (
    <Screen
      title={t('geofences.title')}
      subtitle={count > 0 ? t('geofences.count', { count }) : undefined}
      isScrollable={count === 0}
      actions={
        isOwner && count > 0 && <IconButton variant="primary" {...addAction} />
      }
      toolbar={
        (count >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
          <SearchField
            label={t('geofences.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {geofences =>
          count === 0 ? (
            <StateMessage
              icon="draw-polygon"
              title={t('geofences.emptyTitle')}
              message={t(
                isOwner
                  ? 'geofences.emptyMessage'
                  : 'geofences.emptyMemberMessage',
              )}
              action={isOwner ? addAction : undefined}
            />
          ) : (
            <List
              data={filterByQuery(geofences, searchText, ({ name }) => name)}
              renderItem={({ item }) => <GeofenceRow geofence={item} />}
              onRefresh={query.refetch}
              ListHeaderComponent={
                searchText === '' ? <OverviewMap geofences={geofences} /> : null
              }
              ListHeaderComponentStyle={styles.header}
              ListEmptyComponent={<NoMatchMessage />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
