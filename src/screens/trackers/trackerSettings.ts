/** The text that each kind of tracker is configured with. No device ID needs escaping in it. */
import type { IngestKey } from '../../api/ingestKeys';

export const HEARTBEAT_SECONDS = 300;
const REPORT_INTERVAL_SECONDS = 10;
const SAMPLE_POSITION = { lat: 51.4779, lon: -0.0015 };

export const buildOsmAndUrl = ({ publicUrl, ingestKey }: IngestKey) =>
  `${publicUrl}/ingest/osmand/${ingestKey}`;

export const buildJsonUrl = ({ publicUrl }: IngestKey) => `${publicUrl}/ingest`;

/** Traccar Client takes the origin and path as its server, and the query as its settings. */
export function buildTraccarClientUrl(
  key: IngestKey,
  deviceId: string,
): string {
  // It reports by time only if the distance filter is off.
  const settings = `accuracy=high&distance=0&interval=${REPORT_INTERVAL_SECONDS}&heartbeat=${HEARTBEAT_SECONDS}`;
  return `${buildOsmAndUrl(key)}?id=${deviceId}&${settings}`;
}

export function buildOsmAndTemplate(key: IngestKey, deviceId: string): string {
  return `${buildOsmAndUrl(key)}?id=${deviceId}&lat={0}&lon={1}&timestamp={2}&speed={5}&bearing={6}&speedUnit=mps`;
}

export function buildGpsLoggerTemplate(
  key: IngestKey,
  deviceId: string,
): string {
  return `${buildOsmAndUrl(key)}?id=${deviceId}&lat=%LAT&lon=%LON&timestamp=%TIMESTAMP&speed=%SPD&bearing=%DIR&speedUnit=mps`;
}

export function buildTraccarConfiguration({
  publicUrl,
  ingestKey,
}: IngestKey): string {
  return [
    `<entry key='forward.type'>json</entry>`,
    `<entry key='forward.url'>${publicUrl}/ingest/traccar</entry>`,
    `<entry key='forward.header'>Authorization: Bearer ${ingestKey}</entry>`,
    `<entry key='forward.retry.enable'>true</entry>`,
  ].join('\n');
}

export function buildCurlCommand(key: IngestKey, deviceId: string): string {
  const ts = `'$(date -u +%Y-%m-%dT%H:%M:%SZ)'`;
  const fix = {
    deviceId,
    ts,
    ...SAMPLE_POSITION,
    speedKmh: 0,
    ignition: false,
  };
  return [
    `curl ${buildJsonUrl(key)}`,
    `-H 'Authorization: Bearer ${key.ingestKey}'`,
    `-H 'Content-Type: application/json'`,
    `-d '${JSON.stringify(fix)}'`,
  ].join(' \\\n  ');
}

export function isLoopbackUrl(url: string): boolean {
  return /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|\/|$)/.test(url);
}
