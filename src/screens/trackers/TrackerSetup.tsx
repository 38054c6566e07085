import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type KeyScope,
  useIngestKey,
  useRotateIngestKey,
} from '../../api/ingestKeys';
import { useIsOnline } from '../../api/reachability';
import type { Vehicle } from '../../api/types';
import {
  Banner,
  Button,
  Chip,
  confirmAction,
  Heading,
  QueryContent,
  showErrorToast,
  showToast,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import {
  HardwareInstructions,
  JsonInstructions,
  PhoneInstructions,
} from './Instructions';
import { isLoopbackUrl } from './trackerSettings';

const TRACKER_KINDS = [
  { name: 'phone', icon: 'mobile-screen', Instructions: PhoneInstructions },
  {
    name: 'hardware',
    icon: 'satellite-dish',
    Instructions: HardwareInstructions,
  },
  { name: 'json', icon: 'code', Instructions: JsonInstructions },
] as const;
const SKELETON_HEIGHTS = [420];

function KeyRotation({ scope }: { scope: KeyScope }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rotation = useRotateIngestKey();
  const prefix =
    `trackers.rotate.${'vehicleId' in scope ? 'vehicle' : 'fleet'}` as const;

  async function rotateKey() {
    const isConfirmed = await confirmAction({
      title: t(`${prefix}.title`),
      message: t(`${prefix}.message`),
      confirmLabel: t('trackers.rotate.confirm'),
    });
    if (isConfirmed) {
      rotation.mutate(scope, {
        onSuccess: () => showToast(t('trackers.rotate.done')),
        onError: showErrorToast,
      });
    }
  }

  return (
    <View style={styles.rotation}>
      <Button
        variant="dangerOutline"
        icon="key"
        label={t(`${prefix}.action`)}
        disabled={!isOnline}
        isBusy={rotation.isPending}
        onPress={rotateKey}
      />
      <Text size="caption" color="textMuted" align="center">
        {isOnline ? t(`${prefix}.hint`) : t('states.needsConnection')}
      </Text>
    </View>
  );
}

export function TrackerSetup({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof TRACKER_KINDS)[number]>(
    TRACKER_KINDS[0],
  );
  // One Traccar server forwards for many vehicles, so it takes the fleet's key.
  const scope =
    kind.name === 'hardware'
      ? { fleetId: vehicle.fleetId }
      : { vehicleId: vehicle.id };
  const ingestKey = useIngestKey(scope);

  return (
    <>
      <Heading style={styles.question}>{t('trackers.question')}</Heading>
      <View
        role="radiogroup"
        aria-label={t('trackers.question')}
        style={styles.kinds}
      >
        {TRACKER_KINDS.map(option => (
          <Chip
            key={option.name}
            label={t(`trackers.kinds.${option.name}`)}
            icon={option.icon}
            isSelected={option === kind}
            style={styles.kind}
            onPress={() => setKind(option)}
          />
        ))}
      </View>
      <QueryContent query={ingestKey} skeletonHeights={SKELETON_HEIGHTS}>
        {access => (
          <>
            <kind.Instructions access={access} deviceId={vehicle.deviceId} />
            {isLoopbackUrl(access.publicUrl) && (
              <Banner message={t('trackers.localAddress')} />
            )}
            <KeyRotation scope={scope} />
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.xs },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  kind: { flexGrow: 1, paddingHorizontal: spacing.sm },
  rotation: { gap: spacing.sm },
});
