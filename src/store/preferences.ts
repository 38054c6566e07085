import { create } from 'zustand';
import { getStorage } from '../platform';

const STORAGE_KEY = 'preferences';

/** Choices that belong to the device and outlive a sign-in. */
interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** Null to use the platform's default. */
  serverUrl: string | null;
  /** The fleet that was open last. It counts only if the user is a member. */
  fleetId: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  serverUrl: null,
  fleetId: null,
};

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export function loadPreferences(): void {
  const stored = getStorage().getItem(STORAGE_KEY);
  usePreferences.setState({
    ...DEFAULT_PREFERENCES,
    ...(stored && JSON.parse(stored)),
  });
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  getStorage().setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}
