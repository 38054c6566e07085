import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { getPlatform } from '../../platform';
import type { Coordinate, MapCamera } from '../../platform/map';
import { createStyles, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { MapPadding, Size } from './camera';
import { useFollowedCamera } from './useFollowedCamera';
import { useMapCamera, type MapViewHandle } from './useMapCamera';
import { ViewportContext } from './viewport';

interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Fitted as soon as there are any, unless the camera has already moved. */
  initialCoordinates?: readonly Coordinate[];
  /** The camera glides after this value for as long as it is set. */
  followedCamera?: MapCamera;
  isInteractive?: boolean;
  onPress?(coordinate: Coordinate): void;
  onGestureStart?(): void;
  children?: ReactNode;
}

export function MapView({
  ref,
  initialCoordinates = [],
  followedCamera,
  isInteractive = true,
  onPress,
  onGestureStart,
  children,
}: MapViewProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const { MapSurface } = getPlatform();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const { handle, transition, viewport, padding, handleCameraChange } =
    useMapCamera(size);
  const isGestureActiveRef = useRef(false);
  const hasCameraMovedRef = useRef(false);

  useFollowedCamera(handle, followedCamera);

  useImperativeHandle(
    ref,
    () => ({
      ...handle,
      fitCoordinates(coordinates, options) {
        hasCameraMovedRef.current ||= coordinates.length > 0;
        handle.fitCoordinates(coordinates, options);
      },
      centerOn(...parameters) {
        hasCameraMovedRef.current = true;
        handle.centerOn(...parameters);
      },
    }),
    [handle],
  );

  // The fit repeats when the map or its top controls are measured.
  const hasInitialCoordinates = initialCoordinates.length > 0;
  const fitInitialCoordinates = useEffectEvent(() => {
    if (!hasCameraMovedRef.current) {
      handle.fitCoordinates(initialCoordinates, { durationMs: 0 });
    }
  });
  useEffect(() => {
    fitInitialCoordinates();
  }, [hasInitialCoordinates, size, padding.top]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A browser gives a hidden screen no size.
    if (width > 0 && (width !== size.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  function handleGestureChange(isGestureActive: boolean) {
    if (isGestureActive && !isGestureActiveRef.current) {
      hasCameraMovedRef.current = true;
      onGestureStart?.();
    }
    isGestureActiveRef.current = isGestureActive;
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <MapSurface
        colorScheme={scheme}
        accessibilityLabel={t(isInteractive ? 'map.label' : 'map.previewLabel')}
        transition={transition}
        isInteractive={isInteractive}
        attributionOffset={{
          bottom: padding.bottom + spacing.xs,
          left: padding.left + spacing.md,
        }}
        fallback={<MapFallback padding={padding} />}
        onPress={coordinate => onPress?.(coordinate)}
        onCameraChange={handleCameraChange}
        onGestureChange={handleGestureChange}
      >
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </MapSurface>
    </View>
  );
}

function MapFallback({ padding }: { padding: MapPadding }) {
  const { t } = useTranslation();
  return (
    <View style={[useStyles().fallback, padding]}>
      <Icon name="map" size={24} color="textMuted" />
      <Text size="label" color="textMuted" align="center">
        {t('map.unavailable')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  fallback: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
}));
