// Metro leaves an import() out of a development bundle until it runs. The browser's modules do not resolve for a phone.
if (process.env.EXPO_OS === 'web') void import('./load-browser-preview');
// eslint-disable-next-line @typescript-eslint/no-require-imports -- A phone needs its root component synchronously.
else require('./register-device-app');
