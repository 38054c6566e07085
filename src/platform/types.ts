import type { ComponentType } from 'react';
import type { Transport } from '../api/transport';
import type { Coordinate, MapSurfaceProps } from './map';
import type { Notifications, PushGateway } from './notifications';

export type Unsubscribe = () => void;

/** The keychain on the phone. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Encrypted MMKV on the phone. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

export type GeolocationResult =
  ({ status: 'found' } & Coordinate) | { status: 'denied' | 'unavailable' };

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  appendToForm(form: FormData, fieldName: string): void;
}

export interface Files {
  /** Opens the share sheet on the phone, and downloads the file in the browser. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickCsv(): Promise<PickedFile | null>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD for a date, HH:MM for a time. */
  value: string;
  /** `value` as the user reads it, for pickers that do not display it themselves. */
  displayText: string;
  label: string;
  maxDate?: string;
  onChange(value: string): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default. */
  isDestructive?: boolean;
}

/** Everything that differs between the phone, the browser and tests. */
export interface Platform {
  server: {
    /** Null if the user must enter an address before signing in. */
    defaultUrl: string | null;
    isConfigurable: boolean;
    allowsPlainHttp: boolean;
  };
  device: {
    /** A BCP 47 tag. */
    locale: string;
    timeZone: string;
    /** Undefined to follow the locale. */
    uses24HourClock?: boolean;
    /** An ISO 4217 code, where the device knows one. */
    currency?: string;
  };
  transport: Transport;
  secureStorage: SecureStorage;
  openStorage(): Promise<KeyValueStorage>;
  MapSurface: ComponentType<MapSurfaceProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: Files;
  pushGateway: PushGateway;
  notifications: Notifications;
  copyText(text: string): Promise<void>;
  /** Asks for the permission on first use. */
  getCurrentPosition(): Promise<GeolocationResult>;
  /** Calls `listener` when the device joins or leaves a network. */
  subscribeToNetworkChanges(listener: () => void): Unsubscribe;
  /** In a browser, calls `listener` when another tab writes to either storage. */
  subscribeToStorageChanges?(listener: () => void): Unsubscribe;
  /** In a browser, loads the page again. */
  reloadApp?(): void;
  /** On iOS, replaces the confirmation sheet, which cannot open while another sheet closes. */
  showConfirmation?(confirmation: Confirmation): Promise<boolean>;
  reportError(error: unknown): void;
}
