import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { Appearance, Platform as OperatingSystem } from 'react-native';
import {
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { parseServerUrl } from '../../api/serverUrl';
import { networkTransport } from '../../api/transport';
import { createSocketPushGateway } from '../../notifications/socketPushGateway';
import { usePreferences } from '../../store/preferences';
import { PRIVATE_SENTRY_OPTIONS } from '../crashReports';
import { readPosition } from '../geolocation';
import type { GetBasemapStyle } from '../map';
import type { Platform } from '../types';
import { showConfirmationAlert } from './confirmation';
import { DateTimeInput } from './DateTimeInput';
import { nativeFiles } from './files';
import { createNativeMapSurface } from './map';
import { createNativeNotifications } from './notifications';
import { keychainStorage, openEncryptedStorage } from './storage';

export interface NativePlatformOptions {
  serverUrl?: string;
  allowsPlainHttp?: boolean;
  mapboxToken?: string;
  /** Replaces Mapbox's hosted styles. */
  getBasemapStyle?: GetBasemapStyle;
  sentryDsn?: string;
}

export function createNativePlatform({
  serverUrl = '',
  allowsPlainHttp = false,
  mapboxToken,
  getBasemapStyle,
  sentryDsn,
}: NativePlatformOptions): Platform {
  if (sentryDsn) {
    Sentry.init({ dsn: sentryDsn, ...PRIVATE_SENTRY_OPTIONS });
  }
  // NetInfo would otherwise probe a third party's URL. The app pings its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  // The system's pickers, alerts and navigation bar follow the theme that the user chose.
  usePreferences.subscribe(({ theme }, previous) => {
    if (theme !== previous.theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  });

  return {
    server: {
      defaultUrl: parseServerUrl(serverUrl),
      isConfigurable: true,
      allowsPlainHttp,
    },
    device: {
      locale: getLocales()[0]?.languageTag ?? 'en',
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      currency: getCurrencies()[0],
    },
    transport: networkTransport,
    secureStorage: keychainStorage,
    openStorage: openEncryptedStorage,
    MapSurface: createNativeMapSurface({
      accessToken: mapboxToken,
      getBasemapStyle,
    }),
    DateTimeInput,
    files: nativeFiles,
    pushGateway: createSocketPushGateway(),
    notifications: createNativeNotifications(),
    copyText: async text => Clipboard.setString(text),
    getCurrentPosition: () => readPosition(Geolocation),
    subscribeToNetworkChanges: listener =>
      NetInfo.addEventListener(() => listener()),
    showConfirmation: OperatingSystem.select({ ios: showConfirmationAlert }),
    reportError: error => void Sentry.captureException(error),
  };
}
