import { NativeModules } from 'react-native';
import { getDevServerUrl } from './serverUrl';

test.each(['10.0.2.2', 'localhost', 'laptop.local'])(
  'uses the host %s that served the bundle',
  host => {
    NativeModules.SourceCode.getConstants = () => ({
      scriptURL: `http://${host}:8081/dev/phone/index.bundle?platform=android`,
    });

    expect(getDevServerUrl()).toBe(`http://${host}:8000`);
  },
);
