import { AppRegistry } from 'react-native';
import { name } from '../../../app.json';
import { App } from '../../App';
import { createNativePlatform, type NativePlatformOptions } from '.';

export function registerApp(options: NativePlatformOptions): void {
  const platform = createNativePlatform(options);
  AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
}
