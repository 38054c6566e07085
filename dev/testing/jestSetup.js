require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// Cache updates arrive outside React's test scope, and cache timers must not keep Jest alive.
notifyManager.setNotifyFunction(notify => act(notify));
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: id => clearTimeout(id),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: id => clearInterval(id),
});
