require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// React Native's preset reports a font scale of 2, which selects the large-text layouts.
const { Dimensions } = require('react-native');
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Cache updates arrive outside React's test scope, and cache timers must not keep Jest alive.
notifyManager.setNotifyFunction(notify => act(notify));
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: id => clearTimeout(id),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: id => clearInterval(id),
});

// Logged by @gorhom/bottom-sheet, which passes dependency arrays to Reanimated's hooks.
const LIBRARY_WARNING = /Dependencies should only be used on the web/;

let consoleMessages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...parts) => {
    const message = require('node:util').format(...parts);
    if (!LIBRARY_WARNING.test(message)) {
      consoleMessages.push(new Error(message).stack);
    }
  };
}

afterEach(() => {
  const [firstMessage] = consoleMessages;
  consoleMessages = [];
  if (firstMessage) {
    throw new Error(`The test logged to the console: ${firstMessage}`);
  }
});
