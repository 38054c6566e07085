import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components';
import { ConnectionBadge } from '../../components/map';
import { useFleet } from '../../store/account';
import { sizes, spacing, useIsWide } from '../../theme';

export function FleetHeader() {
  const isWide = useIsWide();
  return (
    <View style={[styles.header, isWide && styles.wide]}>
      <Heading
        level={1}
        size={isWide ? 'title' : 'subtitle'}
        numberOfLines={1}
        style={styles.name}
      >
        {useFleet().name}
      </Heading>
      <ConnectionBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  wide: { minHeight: sizes.search },
  name: { flex: 1 },
});
