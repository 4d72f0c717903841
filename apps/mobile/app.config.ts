import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { firebaseFiles } from './plugins/firebase-files.cjs';

const appId = process.env.APP_ID ?? 'app.routedistance.mobile';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (serverUrl && !/^https?:\/\/[^/\s]+\/?$/.test(serverUrl)) {
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL must be an address like https://routes.example.com.',
  );
}
/** Phones verify share links only over https. */
const linkHost = serverUrl?.startsWith('https:')
  ? new URL(serverUrl).hostname
  : undefined;

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinking = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

export default {
  name: 'Route Distance',
  slug: 'route-distance',
  version,
  scheme: 'routedistance',
  orientation: 'default',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    googleServicesFile: firebaseFiles?.ios,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: '#53C46C',
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/s/' },
          },
        ]
      : undefined,
  },
  web: {
    output: 'single',
    bundler: 'metro',
    lang: 'en',
    favicon: './assets/logo.png',
  },
  extra: { crashReports: Boolean(firebaseFiles) },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F8F5EE',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used only to centre the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    './plugins/with-android-backup.cjs',
    '@maplibre/maplibre-react-native',
    './plugins/with-storage-size.cjs',
    // iOS 27 ends an app that has no scenes. Plugins edit last to first, and
    // this one removes the line by which Firebase's finds its place.
    [
      'expo-build-properties',
      {
        ios: {
          enableSceneSupport: true,
          ...(firebaseFiles && firebaseLinking),
        },
      },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
} satisfies ExpoConfig;
