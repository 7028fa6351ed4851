/* eslint-disable @typescript-eslint/no-require-imports -- Each platform must evaluate only its own entry. */
if (process.env.EXPO_OS === 'web') require('./load-browser-preview');
else require('./register-device-app');
