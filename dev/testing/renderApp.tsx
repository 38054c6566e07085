import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { preloadScreens } from '../../src/navigation/lazyScreen';
import { createServer, createTokens, type TestServer } from './createServer';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';

interface RenderOptions {
  /** The URL below /app/ that launches the app. */
  path?: string;
  server?: TestServer;
  /** Pass the platform of an earlier render, with its storage, to simulate a restart. */
  platform?: TestPlatform;
  /** False leaves the keychain as it is: empty, or as an earlier render left it. */
  isSignedIn?: boolean;
}

/** Renders the whole app on the in-memory server. */
export async function renderApp({
  path = '',
  server = createServer(),
  platform = createTestPlatform(server),
  isSignedIn = true,
}: RenderOptions = {}) {
  if (isSignedIn) {
    await platform.secureStorage.setItem(
      'refreshToken',
      createTokens(server.data.user).refresh,
    );
  }
  await preloadScreens();
  Linking.getInitialURL = async () => `milepost://app/${path}`;
  render(<App platform={platform} />);
  await screen.findAllByRole(/./);

  async function setOnline(isOnline: boolean): Promise<void> {
    server.isReachable = isOnline;
    await act(async () => platform.emitNetworkChange());
  }

  return { server, platform, setOnline };
}
