import { networkTransport } from '../../api/transport';
import { createSocketPushGateway } from '../../notifications/socketPushGateway';
import { readPosition } from '../geolocation';
import type { Platform } from '../types';
import { startCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { browserFiles } from './files';
import { createWebNotifications } from './notifications';
import { browserSecureStorage, browserStorage } from './storage';

interface WebPlatformOptions {
  MapSurface: Platform['MapSurface'];
  sentryDsn?: string;
}

export function createWebPlatform({
  MapSurface,
  sentryDsn,
}: WebPlatformOptions): Platform {
  // navigator.language can be a tag that Intl refuses, such as en-US@posix.
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    server: {
      defaultUrl: window.location.origin,
      isConfigurable: false,
      allowsPlainHttp: true,
    },
    device: { locale, timeZone },
    transport: networkTransport,
    secureStorage: browserSecureStorage,
    openStorage: async () => browserStorage,
    MapSurface,
    DateTimeInput,
    files: browserFiles,
    pushGateway: createSocketPushGateway(),
    notifications: createWebNotifications(),
    copyText: text => navigator.clipboard.writeText(text),
    getCurrentPosition: () => readPosition(navigator.geolocation),
    subscribeToNetworkChanges(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('offline', listener);
      return () => {
        window.removeEventListener('online', listener);
        window.removeEventListener('offline', listener);
      };
    },
    subscribeToStorageChanges(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
    reloadApp: () => window.location.reload(),
    reportError: startCrashReporter(sentryDsn),
  };
}
