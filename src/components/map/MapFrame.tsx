import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';

/** The box for a `MapView` inside a scrolling screen. */
export function MapFrame({
  height = 170,
  children,
}: {
  height?: number;
  children: ReactNode;
}) {
  return <View style={[useStyles().frame, { height }]}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
