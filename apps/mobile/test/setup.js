const { configure } = require('@testing-library/react-native');

for (const [name, value] of Object.entries(global.nodeGlobals)) {
  Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

// Cache expiry timers would keep the Jest worker alive for minutes.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-video', () => require('./fake-expo-video'));

// Responses from a real server arrive outside act(), which is expected here. Other errors are still printed.
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('act(')) printError(message, ...details);
};
