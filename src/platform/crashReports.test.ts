import { redactCrashEvent } from './crashReports';

test('removes coordinates from an exception message', () => {
  const event = {
    exception: { values: [{ value: 'Invalid point 41.9032,-87.6773' }] },
  };

  expect(redactCrashEvent(event).exception.values[0].value).toBe(
    'Invalid point [number],[number]',
  );
});

test('removes the request URL', () => {
  const event = {
    request: { url: 'https://fleet.example/app/invites?token=secret' },
  };

  expect(redactCrashEvent(event).request).toBeUndefined();
});
