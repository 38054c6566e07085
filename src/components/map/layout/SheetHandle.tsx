import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, floatingShadow, radius, spacing } from '../../../theme';
import { Touchable } from '../../Touchable';

/** The sheet takes its handle as a component, so the handle's inputs travel by context. */
export const SheetHandleContext = createContext({
  header: null as ReactNode,
  isExpanded: false,
  toggleSheet: () => {},
});

export function SheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { header, isExpanded, toggleSheet } = use(SheetHandleContext);
  return (
    <View>
      <Touchable
        aria-label={t(isExpanded ? 'map.shrinkSheet' : 'map.expandSheet')}
        hitSlop={10}
        onPress={toggleSheet}
        style={styles.grip}
      >
        <View style={styles.indicator} />
      </Touchable>
      {header && <View style={styles.header}>{header}</View>}
    </View>
  );
}

/** The library's own background announces itself as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(colors => ({
  grip: { height: 24, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: radius.capsule,
    backgroundColor: colors.controlBorder,
    opacity: 0.6,
  },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  background: {
    ...floatingShadow,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
