import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.crisper';
const LIGHT_BACKGROUND = '#FBF7F0';
const DARK_BACKGROUND = '#131A16';
const PRIMARY = { light: '#1F6B4A', dark: '#6CC79B' };

/** Equals `WIDGET_NAME` in src/domain/widget/widget-content.ts. */
const WIDGET_NAME = 'UrgentItem';
const WIDGET_LABEL = 'Use it first';
const WIDGET_DESCRIPTION = 'The food that needs using next. Tap it for a recipe.';

/** The dependencies of expo-notifications ask for these, for push messages and icon badges. */
const PUSH_AND_BADGE_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Absolute, because the dev app extends this configuration from another directory. */
function resolveAsset(fileName: string): string {
  return `${__dirname}/assets/${fileName}`;
}

/** The notification and widget plugins always enable push and Live Activities. We use neither. */
function withoutUnusedIosCapabilities(baseConfig: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.NSSupportsLiveActivities = false;
    return modConfig;
  });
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
      ...PUSH_AND_BADGE_PERMISSIONS,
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
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: PRIMARY.light }],
    [
      '@react-native-community/datetimepicker',
      { android: { timePicker: { headerBackground: PRIMARY, numbersSelectorColor: PRIMARY } } },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
          require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
        ],
        widgets: [
          {
            name: WIDGET_NAME,
            label: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            previewImage: resolveAsset('widget-preview.png'),
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android allows. It moves the count on after midnight.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default withoutUnusedIosCapabilities(config);
