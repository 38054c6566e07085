import type { KeyValueStorage, Platform } from './types';

export type * from './types';

let installed: { platform: Platform; storage: KeyValueStorage } | undefined;

/** `App` calls this with its entry point's platform before it renders a screen. */
export async function installPlatform(platform: Platform): Promise<void> {
  installed = { platform, storage: await platform.openStorage() };
}

function getInstalled(): NonNullable<typeof installed> {
  if (!installed) {
    throw new Error(
      'installPlatform() must resolve before the platform is used.',
    );
  }
  return installed;
}

export function getPlatform(): Platform {
  return getInstalled().platform;
}

export function getStorage(): KeyValueStorage {
  return getInstalled().storage;
}
