import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../../components';
import {
  MapMarker,
  MarkerBody,
  STREET_ZOOM,
  type MapViewHandle,
} from '../../components/map';
import { getPlatform } from '../../platform';
import type { Coordinate } from '../../platform/map';
import { createStyles, radius } from '../../theme';

/** The permission is requested by `locate`, never before. */
export function useMyLocation(mapRef: RefObject<MapViewHandle | null>) {
  const { t } = useTranslation();
  const [coordinate, setCoordinate] = useState<Coordinate>();
  const [isLocating, setIsLocating] = useState(false);

  async function locate() {
    setIsLocating(true);
    const result = await getPlatform().getCurrentPosition();
    setIsLocating(false);
    if (result.status === 'found') {
      setCoordinate(result);
      mapRef.current?.centerOn(result, { zoom: STREET_ZOOM });
    } else {
      showToast(t(`liveMap.location.${result.status}`), {
        icon: 'location-crosshairs',
        color: 'idle',
      });
    }
  }

  return { coordinate, isLocating, locate };
}

export function MyLocationMarker({ coordinate }: { coordinate: Coordinate }) {
  const { t } = useTranslation();
  return (
    <MapMarker coordinate={coordinate}>
      <MarkerBody label={t('liveMap.myLocation')}>
        <View style={useStyles().dot} />
      </MarkerBody>
    </MapMarker>
  );
}

const useStyles = createStyles(colors => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.geofenceEnter,
    boxShadow: `0 0 0 10px ${colors.geofenceEnter}33`,
  },
}));
