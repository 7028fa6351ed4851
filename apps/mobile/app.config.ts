// Every Expo command loads this file. Metro calls Promise.withResolvers on each reload, and Node 20 lacks it.
import 'core-js/modules/es.promise.with-resolvers.js';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.example.shortvideo';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const APP_LINK_HOST = SERVER_URL?.startsWith('https://') ? new URL(SERVER_URL).hostname : undefined;
const APP_LINK_PATH_PREFIXES = ['/videos/', '/users/', '/login/'];

const cameraPermission =
  'The camera records your videos, stories and live streams, makes video calls and scans profile codes.';
const microphonePermission = 'The microphone records sound for your videos, voice messages, live streams and calls.';
const photosPermission = 'Choose videos and photos from your library to post or send.';

/** The foreground service of a call needs a type, which react-native-background-actions does not declare. */
const withCallService: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'microphone' } },
    ];
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Short Video Social',
  slug: 'short-video-social',
  scheme: 'shortvideo',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: APP_LINK_HOST ? [`applinks:${APP_LINK_HOST}`] : undefined,
    infoPlist: {
      // A call keeps its audio in the background.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription: 'Connect to a community server on your own network.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: `${__dirname}/assets/logo.png`, backgroundColor: '#000000' },
    intentFilters: APP_LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: APP_LINK_HOST, pathPrefix })),
          },
        ]
      : undefined,
    permissions: ['android.permission.BLUETOOTH_CONNECT', 'android.permission.FOREGROUND_SERVICE_MICROPHONE'],
    blockedPermissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-video',
    // react-native-incall-manager looks its ringback tone up by this file name.
    ['expo-asset', { assets: [`${__dirname}/assets/incallmanager_ringback.mp3`] }],
    // Android draws only the alpha channel of this icon. The opaque app icon would be a white square.
    ['expo-notifications', { icon: `${__dirname}/assets/notification-icon.png` }],
    ['expo-splash-screen', { image: `${__dirname}/assets/logo.png`, imageWidth: 200, backgroundColor: '#000000' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Save your videos and your profile code to your library.',
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your approximate location finds videos near you, and tags a post if you choose.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
  ],
};

export default withCallService(config);
