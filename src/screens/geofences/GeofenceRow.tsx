import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Geofence } from '../../api/geofences';
import { Icon, Row, Text } from '../../components';
import { useFormat } from '../../utils/format';
import {
  describeAlerts,
  describeSize,
  describeVehicles,
} from './describeGeofence';
import { getShape } from './shape';
import { ShapePreview } from './ShapePreview';

export const GeofenceRow = memo(function GeofenceRow({
  geofence,
}: {
  geofence: Geofence;
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, alertOnEnter, alertOnExit } = geofence;
  const hasAlerts = alertOnEnter || alertOnExit;
  const alertColor = hasAlerts ? 'geofenceEnter' : 'textMuted';
  return (
    <Row
      leading={<ShapePreview shape={getShape(geofence)} />}
      trailing={<Icon name="chevron-right" size={12} />}
      onPress={() => navigation.navigate('Geofence', { geofenceId: id })}
    >
      <Text weight="semibold" numberOfLines={2}>
        {name}
      </Text>
      <Text size="caption" color="textMuted">
        {describeSize(format, geofence)} · {describeVehicles(geofence)}
      </Text>
      <View style={styles.alerts}>
        <Icon
          name={hasAlerts ? 'bell' : 'bell-slash'}
          size={10}
          color={alertColor}
        />
        <Text
          size="caption"
          weight="medium"
          color={alertColor}
          style={styles.alertText}
        >
          {describeAlerts(geofence)}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  alerts: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  alertText: { flexShrink: 1 },
});
