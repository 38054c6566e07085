import { useTranslation } from 'react-i18next';
import type { IngestKey } from '../../api/ingestKeys';
import { Card } from '../../components';
import { QrCode } from './QrCode';
import { CopyRow, Note, Step } from './SetupParts';
import {
  buildCurlCommand,
  buildGpsLoggerTemplate,
  buildJsonUrl,
  buildOsmAndTemplate,
  buildOsmAndUrl,
  buildTraccarClientUrl,
  buildTraccarConfiguration,
  HEARTBEAT_SECONDS,
} from './trackerSettings';

interface InstructionsProps {
  access: IngestKey;
  deviceId: string;
}

export function PhoneInstructions({ access, deviceId }: InstructionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('trackers.phone.title')}>
        <Step number={1} text={t('trackers.phone.install')} />
        <Step number={2} text={t('trackers.phone.scan')} />
        <QrCode
          content={buildTraccarClientUrl(access, deviceId)}
          label={t('trackers.phone.qrCode')}
        />
        <Step number={3} text={t('trackers.phone.start')} />
      </Card>
      <Card title={t('trackers.phone.manualTitle')}>
        <CopyRow
          label={t('trackers.phone.serverUrl')}
          text={buildOsmAndUrl(access)}
        />
        <CopyRow label={t('trackers.deviceId')} text={deviceId} />
        <Note
          text={t('trackers.phone.heartbeat', { seconds: HEARTBEAT_SECONDS })}
        />
      </Card>
      <Card title={t('trackers.phone.otherAppsTitle')}>
        <CopyRow
          label={t('trackers.phone.osmAnd')}
          text={buildOsmAndTemplate(access, deviceId)}
        />
        <CopyRow
          label={t('trackers.phone.gpsLogger')}
          text={buildGpsLoggerTemplate(access, deviceId)}
        />
      </Card>
    </>
  );
}

export function HardwareInstructions({ access, deviceId }: InstructionsProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('trackers.hardware.title')}>
      <Step number={1} text={t('trackers.hardware.register')} />
      <CopyRow label={t('trackers.deviceId')} text={deviceId} />
      <Step number={2} text={t('trackers.hardware.configure')} />
      <CopyRow
        label={t('trackers.hardware.configuration')}
        text={buildTraccarConfiguration(access)}
      />
      <Step number={3} text={t('trackers.hardware.restart')} />
    </Card>
  );
}

export function JsonInstructions({ access, deviceId }: InstructionsProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('trackers.json.title')}>
      <Step number={1} text={t('trackers.json.send')} />
      <CopyRow label={t('trackers.json.url')} text={buildJsonUrl(access)} />
      <CopyRow label={t('trackers.json.key')} text={access.ingestKey} />
      <Step number={2} text={t('trackers.json.test')} />
      <CopyRow
        label={t('trackers.json.command')}
        text={buildCurlCommand(access, deviceId)}
      />
      <Step number={3} text={t('trackers.json.interval')} />
    </Card>
  );
}
