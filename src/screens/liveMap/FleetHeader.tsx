import { StyleSheet } from 'react-native';
import { TitleRow } from '../../components';
import { ConnectionBadge } from '../../components/map';
import { useFleet } from '../../store/account';
import { sizes, useIsWide } from '../../theme';

export function FleetHeader() {
  const isWide = useIsWide();
  return (
    <TitleRow
      title={useFleet().name}
      isLarge={isWide}
      style={isWide && styles.wide}
    >
      <ConnectionBadge />
    </TitleRow>
  );
}

const styles = StyleSheet.create({ wide: { minHeight: sizes.search } });
