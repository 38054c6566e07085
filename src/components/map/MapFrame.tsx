import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';

/** The box for a `MapView` inside a scrolling screen. */
export function MapFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  frame: {
    height: 170,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
