import { type ComponentType, lazy, Suspense, useState } from 'react';
import { getPlatform } from '../platform';
import { ScreenUnavailable } from './ScreenUnavailable';

const preloaders: (() => Promise<unknown>)[] = [];

/** Keeps a screen out of the web client's first download. A phone's bundle holds every screen. */
export function lazyScreen<Name extends string, Props extends object>(
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  exportName: Name,
): ComponentType<Props> {
  let loadedScreen: ComponentType<Props> | undefined;

  async function loadScreen() {
    loadedScreen = (await importModule())[exportName];
    return { default: loadedScreen };
  }

  const SuspendingScreen = lazy<ComponentType<Props>>(() =>
    loadScreen().catch(error => {
      // Only a browser downloads a screen. On a phone the failure is a bug.
      if (!getPlatform().reloadApp) {
        throw error;
      }
      return { default: ScreenUnavailable };
    }),
  );
  preloaders.push(loadScreen);

  return function LazyScreen(props) {
    // `lazy` suspends once even if the module is loaded, which would flash an empty screen.
    const [Screen] = useState(() => loadedScreen ?? SuspendingScreen);
    return (
      <Suspense>
        <Screen {...props} />
      </Suspense>
    );
  };
}

/** Loads every screen ahead of its use, so that it also opens after the connection drops. */
export async function preloadScreens(): Promise<void> {
  await Promise.allSettled(preloaders.map(preload => preload()));
}
