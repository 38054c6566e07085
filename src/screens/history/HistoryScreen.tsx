import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, type History } from '../../api/history';
import { useVehicle } from '../../api/vehicles';
import {
  Metrics,
  QueryContent,
  StateMessage,
  usePageTitle,
} from '../../components';
import {
  getVehicleCoordinates,
  MapButton,
  MapScreenLayout,
  MapView,
  SheetScrollView,
  type MapSheetHandle,
  type MapViewHandle,
} from '../../components/map';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useFormat } from '../../utils/format';
import { parseRange } from './dateRanges';
import { HistoryControls } from './HistoryControls';
import { HistoryRoute } from './HistoryRoute';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackOverlay } from './PlaybackOverlay';
import type { HistoryRoutes } from './routes';
import type { TimelineEntry } from './timeline';
import { TimelineList } from './TimelineList';
import { useRouteSelection } from './useRouteSelection';

const SHEET_HEIGHT = 440;

export function HistoryScreen({
  route,
  navigation,
}: ScreenProps<HistoryRoutes, 'History'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicleId, from, to } = route.params;
  // The day on which the screen opened stays selected past midnight.
  const [openingDate] = useState(format.getToday);
  const range = useMemo(
    () => parseRange({ from, to }, openingDate),
    [from, to, openingDate],
  );
  const [isPickingRange, setIsPickingRange] = useState(false);
  const vehicle = useVehicle(vehicleId).data;
  const history = useHistory(vehicleId, range);
  const mapRef = useRef<MapViewHandle>(null);
  const sheetRef = useRef<MapSheetHandle>(null);
  const scopeKey = [vehicleId, range.from, range.to].join();
  const { entries, selectedEntry, selectEntry, trips, track, playback } =
    useRouteSelection(history.data, scopeKey, mapRef);
  usePageTitle(t('history.title'));

  const handleEntryPress = useCallback(
    (entry: TimelineEntry) => {
      selectEntry(entry);
      sheetRef.current?.restSheet();
    },
    [selectEntry],
  );

  return (
    <MapScreenLayout
      ref={sheetRef}
      sheetHeight={SHEET_HEIGHT}
      map={
        <MapView
          ref={mapRef}
          initialCoordinates={getVehicleCoordinates(vehicle ? [vehicle] : [])}
        >
          <HistoryRoute
            entries={entries}
            selectedEntry={selectedEntry}
            playback={playback}
            onStopPress={handleEntryPress}
          />
          <PlaybackOverlay trips={trips} track={track} playback={playback} />
        </MapView>
      }
      topControls={
        <HistoryControls
          vehicle={vehicle}
          range={range}
          isPickingRange={isPickingRange}
          onPickingRangeChange={setIsPickingRange}
          onRangeChange={navigation.setParams}
          onVehicleChange={id => navigation.setParams({ vehicleId: id })}
        />
      }
      mapButtons={
        entries.length > 0 && (
          <MapButton
            icon="expand"
            label={t('history.route.fit')}
            onPress={() => selectEntry(undefined)}
          />
        )
      }
      header={
        history.data &&
        entries.length > 0 && <Totals totals={history.data.totals} />
      }
    >
      {entries.length > 0 ? (
        <>
          {track.durationMs > 0 && (
            <PlaybackControls
              track={track}
              playback={playback}
              speedLimitKmh={vehicle?.speedLimitKmh}
              hasSeveralDays={range.from !== range.to}
            />
          )}
          <TimelineList
            key={scopeKey}
            entries={entries}
            range={range}
            selectedId={selectedEntry?.id}
            onEntryPress={handleEntryPress}
          />
        </>
      ) : (
        <SheetScrollView>
          <QueryContent query={history} skeletonHeights={[62, 72, 58, 58, 58]}>
            {() => (
              <StateMessage
                icon="route"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('history.chooseDates'),
                  icon: 'calendar',
                  onPress: () => setIsPickingRange(true),
                }}
              />
            )}
          </QueryContent>
        </SheetScrollView>
      )}
    </MapScreenLayout>
  );
}

function Totals({ totals }: Pick<History, 'totals'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Metrics
      items={[
        {
          label: t('history.totals.distance'),
          ...format.distance.format(totals.distanceKm),
        },
        {
          label: t('history.totals.driving'),
          value: format.duration(totals.drivingSeconds),
        },
        {
          label: t('history.totals.stops'),
          value: format.number(totals.stopCount),
        },
      ]}
    />
  );
}
