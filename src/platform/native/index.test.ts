import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { Appearance } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { createNativePlatform } from '.';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
// These adapters have their own tests.
jest.mock('./files', () => ({}));
jest.mock('./storage', () => ({}));
jest.mock('./map', () => ({ createNativeMapSurface: jest.fn() }));
jest.mock('./notifications', () => ({ createNativeNotifications: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('Sentry is off without a DSN', () => {
  createNativePlatform({});

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry starts without breadcrumbs when a DSN is set', () => {
  createNativePlatform({ sentryDsn: 'https://key@sentry.example/1' });

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test('NetInfo probes no URL', () => {
  createNativePlatform({});

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('plain HTTP is refused by default', () => {
  expect(createNativePlatform({}).server.allowsPlainHttp).toBe(false);
});

test('returns the device’s position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 41.9, longitude: -87.7 } }),
  );

  expect(await createNativePlatform({}).getCurrentPosition()).toEqual({
    status: 'found',
    lat: 41.9,
    lon: -87.7,
  });
});

test('reports a denied location permission', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code: 1 }),
  );

  expect(await createNativePlatform({}).getCurrentPosition()).toEqual({
    status: 'denied',
  });
});

test('the system’s controls follow the chosen theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createNativePlatform({});

  usePreferences.setState({ theme: 'dark' });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
