import { View } from 'react-native';
import { createStyles } from '../theme';
import { Icon } from './Icon';

export function Logo({ size }: { size: number }) {
  return (
    <View
      style={[
        useStyles().logo,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name="signs-post" size={size * 0.5} color="onAccent" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
