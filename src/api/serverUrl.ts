import { getPlatform } from '../platform';
import { usePreferences } from '../store/preferences';

/** Returns the server's origin, or an empty string if the user has yet to enter one. */
export function getServerUrl(): string {
  return (
    usePreferences.getState().serverUrl ?? getPlatform().server.defaultUrl ?? ''
  );
}

/** Returns the origin in what a user typed or pasted, or null. No scheme means HTTPS. */
export function parseServerUrl(text: string): string | null {
  const match = /^(?:(https?):\/\/)?([\w.-]+(?::\d{1,5})?)(?:\/.*)?$/.exec(
    text.trim().toLowerCase(),
  );
  return match ? `${match[1] ?? 'https'}://${match[2]}` : null;
}

export function isServerUrlAllowed(url: string): boolean {
  return url.startsWith('https://') || getPlatform().server.allowsPlainHttp;
}
