import { use } from 'react';
import { View } from 'react-native';
import { MapMarker, ViewportContext } from '../../../components/map';
import { getOffsetCoordinate } from '../../../components/map/camera';
import type { Coordinate } from '../../../platform/map';
import { createStyles, floatingShadow, radius, sizes } from '../../../theme';

const KEY_STEP_POINTS = 8;
const KEY_DIRECTIONS: Partial<Record<string, [right: number, down: number]>> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
  stopPropagation(): void;
}

interface ShapeHandleProps {
  coordinate: Coordinate;
  label: string;
  isFilled?: boolean;
  onStart(): void;
  onMove(coordinate: Coordinate): void;
  onSelect?(): void;
  onRemove?(): void;
}

/** Moves by dragging or with the arrow keys. */
export function ShapeHandle({
  coordinate,
  label,
  isFilled,
  onStart,
  onMove,
  onSelect,
  onRemove,
}: ShapeHandleProps) {
  const styles = useStyles();
  const zoom = use(ViewportContext)?.zoom ?? 0;

  function handleKeyDown(event: KeyEvent) {
    const { key } = event.nativeEvent;
    const direction = KEY_DIRECTIONS[key];
    if (direction) {
      // The map would pan on the same key.
      event.stopPropagation();
      event.preventDefault();
      const [right, down] = direction;
      onStart();
      onMove(
        getOffsetCoordinate(
          { center: coordinate, zoom },
          right * KEY_STEP_POINTS,
          down * KEY_STEP_POINTS,
        ),
      );
    } else if (key === 'Delete' || key === 'Backspace') {
      onRemove?.();
    }
  }

  // React Native's types lack the key events that react-native-web delivers.
  const keyboardProps: object = { onKeyDownCapture: handleKeyDown };

  return (
    <MapMarker
      isRaised
      coordinate={coordinate}
      drag={{ onStart, onMove, onPress: onSelect }}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        tabIndex={0}
        onFocus={onSelect}
        {...keyboardProps}
        style={styles.target}
      >
        <View style={[styles.handle, isFilled && styles.filled]} />
      </View>
    </MapMarker>
  );
}

/** A marker of its own, as a phone does not redraw a draggable one. */
export function SelectionRing({ coordinate }: { coordinate: Coordinate }) {
  return (
    <MapMarker coordinate={coordinate}>
      <View style={useStyles().ring} />
    </MapMarker>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
  handle: {
    ...floatingShadow,
    width: 22,
    height: 22,
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: colors.geofenceEnter,
    backgroundColor: colors.background,
  },
  filled: {
    borderColor: colors.background,
    backgroundColor: colors.geofenceEnter,
  },
  ring: {
    width: 40,
    height: 40,
    borderRadius: radius.capsule,
    backgroundColor: colors.geofenceEnter,
    opacity: 0.35,
    pointerEvents: 'none',
  },
}));
