import { screen } from '@testing-library/react-native';
import {
  createServer,
  createTestPlatform,
  enterText,
  pressControl,
  renderApp,
} from '../../dev/testing';
import { getServerUrl, parseServerUrl } from './serverUrl';

async function enterServerAddress(text) {
  const server = createServer();
  const platform = createTestPlatform(server, {
    server: { defaultUrl: null, isConfigurable: true, allowsPlainHttp: false },
  });
  await renderApp({ server, platform, isSignedIn: false });
  await enterText('Server address', text);
  await pressControl('Save');
}

test.each([
  [' Fleet.Example.com ', 'https://fleet.example.com'],
  [
    'https://fleet.example.com:8443/app/vehicles',
    'https://fleet.example.com:8443',
  ],
  ['http://localhost:8000', 'http://localhost:8000'],
  ['ftp://fleet.example.com', null],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test('uses the address that the user enters', async () => {
  await enterServerAddress('fleet.example.com');

  expect(getServerUrl()).toBe('https://fleet.example.com');
});

test('a release build refuses a plain-HTTP address', async () => {
  await enterServerAddress('http://fleet.example.com');

  expect(
    screen.getByText('The address must start with https://.'),
  ).toBeOnTheScreen();
});
