import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  floatingShadow,
  radius,
  sizes,
  spacing,
} from '../../../theme';
import { OfflineBanner } from '../../Banner';
import { MapPaddingContext } from '../MapPaddingContext';
import type { MapScreenLayoutProps } from './types';

const PANEL_WIDTH = 372;

export function PanelLayout({
  map,
  topControls,
  header,
  mapButtons,
  detailPanel,
  children,
}: MapScreenLayoutProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const right = detailPanel ? PANEL_WIDTH + spacing.lg : 0;
  const padding = useMemo(
    () => ({ top, right, bottom, left: 0 }),
    [top, right, bottom],
  );
  const verticalInsets = { marginTop: top, marginBottom: bottom };

  return (
    <View style={styles.screen}>
      <View style={[styles.panel, verticalInsets]}>
        <View style={styles.panelHeader}>
          {topControls}
          <OfflineBanner />
          {header}
        </View>
        {children}
      </View>
      <View style={styles.mapArea}>
        <MapPaddingContext value={padding}>{map}</MapPaddingContext>
        <View style={[styles.floatingColumn, verticalInsets]}>
          {detailPanel && <View style={styles.detailPanel}>{detailPanel}</View>}
          <View style={[styles.buttons, !!detailPanel && styles.buttonRow]}>
            {mapButtons}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  panel: { width: PANEL_WIDTH },
  panelHeader: { gap: spacing.md, padding: spacing.md },
  mapArea: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  floatingColumn: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  detailPanel: {
    ...floatingShadow,
    flexShrink: 1,
    width: PANEL_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: { marginTop: 'auto', minHeight: sizes.touchTarget, gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
}));
