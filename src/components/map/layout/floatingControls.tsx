import type { ComponentProps } from 'react';
import type { ViewStyle } from 'react-native';
import { floatingShadow, useIsWide, useTheme } from '../../../theme';
import { IconButton } from '../../Button';

export function MapButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton variant="floating" {...props} />;
}

/** The style of one of `topControls`, which float only on a phone. */
export function useFloatingStyle(): ViewStyle | undefined {
  const { colors } = useTheme();
  return useIsWide()
    ? undefined
    : { ...floatingShadow, backgroundColor: colors.background };
}
