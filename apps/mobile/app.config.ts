import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.crisper';
const LIGHT_BACKGROUND = '#FBF7F0';
const DARK_BACKGROUND = '#131A16';

/** Absolute, because the dev app extends this configuration from another directory. */
function resolveAsset(fileName: string): string {
  return `${__dirname}/assets/${fileName}`;
}

const config: ExpoConfig = {
  name: 'Crisper',
  slug: 'crisper',
  scheme: 'crisper',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: '#E4F3EA',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Crisper photographs your fridge to see what needs using first.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Crisper scans the fridge photos that you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#1F6B4A' }],
  ],
};

export default config;
