import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 8000;

/** The host that served this bundle: 10.0.2.2 in an Android emulator, a LAN address on a device. */
export function getDevServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}
