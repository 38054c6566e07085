import { TextInput } from 'react-native';
import type { Transport } from '../../src/api/transport';
import type {
  DateTimeInputProps,
  KeyValueStorage,
  Platform,
} from '../../src/platform';
import { FakeMapSurface } from './FakeMapSurface';
import { FakeNotifications } from './FakeNotifications';
import { FakePushGateway } from './FakePushGateway';

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** A test sets its value with `fireEvent.changeText`. */
function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export type TestPlatform = Platform & { emitNetworkChange(): void };

export function createTestPlatform(
  transport: Transport,
  overrides: Partial<Platform> = {},
): TestPlatform {
  const storage = createMemoryStorage();
  const keychain = createMemoryStorage();
  const networkListeners = new Set<() => void>();
  return {
    server: {
      defaultUrl: 'https://fleet.example',
      isConfigurable: false,
      allowsPlainHttp: false,
    },
    device: { locale: 'en-US', timeZone: 'UTC' },
    transport,
    secureStorage: {
      getItem: async key => keychain.getItem(key),
      setItem: async (key, value) => keychain.setItem(key, value),
      removeItem: async key => keychain.removeItem(key),
    },
    openStorage: async () => storage,
    MapSurface: FakeMapSurface,
    DateTimeInput: FakeDateTimeInput,
    files: { shareCsv: async () => {}, pickCsv: async () => null },
    pushGateway: new FakePushGateway(),
    notifications: new FakeNotifications(),
    copyText: async () => {},
    getCurrentPosition: async () => ({ status: 'denied' }),
    subscribeToNetworkChanges(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    emitNetworkChange: () => networkListeners.forEach(listener => listener()),
    reportError: () => {},
    ...overrides,
  };
}
