import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palette } from './constants/tokens';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.example.artinventory';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera photographs the objects that you catalogue.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose become lots in your inventory.',
    NSLocalNetworkUsageDescription: 'Your organisation’s server may be on the local network.',
  },
  fr: {
    NSCameraUsageDescription: 'L’appareil photo sert à photographier les objets que vous inventoriez.',
    NSPhotoLibraryUsageDescription: 'Les photos que vous choisissez deviennent des lots de votre inventaire.',
    NSLocalNetworkUsageDescription: 'Le serveur de votre organisation peut se trouver sur le réseau local.',
  },
};

const config: ExpoConfig = {
  name: 'Art Inventory',
  slug: 'art-inventory',
  scheme: 'art-inventory',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // Clients' records and photos must not reach a third party's backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palette.green,
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './public/icon.png' },
  plugins: [
    'expo-router',
    './scripts/withoutCloudBackup',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: palette.page }],
  ],
};

export default config;
