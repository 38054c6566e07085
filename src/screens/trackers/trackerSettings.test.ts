import { buildTraccarClientUrl, isLoopbackUrl } from './trackerSettings';

test('the QR code sets the server, the device ID and a heartbeat', () => {
  const key = { publicUrl: 'https://track.example', ingestKey: 'abc' };

  expect(buildTraccarClientUrl(key, 'T1')).toBe(
    'https://track.example/ingest/osmand/abc?id=T1&accuracy=high&distance=0&interval=10&heartbeat=300',
  );
});

test.each([
  ['http://127.0.0.1:8000', true],
  ['http://localhost', true],
  ['https://localhost.example', false],
  ['http://192.168.1.20:8000', false],
])('isLoopbackUrl(%s) is %s', (url, expected) => {
  expect(isLoopbackUrl(url)).toBe(expected);
});
