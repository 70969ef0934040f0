jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('fast-check').configureGlobal({ seed: 20270110 });

const { notifyManager, timeoutManager } = require('@tanstack/react-query');

// Query results arrive within `act`, and garbage collection timers do not keep Jest running.
notifyManager.setScheduler(queueMicrotask);
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});
