import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

const VERSION = '0.1.0';
const BRAND_COLOR = '#5D0201';
const DARK_THEME_PRIMARY_COLOR = '#F2B5AC';
const ASYNC_STORAGE_SIZE_MB = 64;
const APP_LINK_PATH_PREFIXES = ['/i/'];

const PERMISSION_TEXTS = {
  en: {
    NSContactsUsageDescription:
      'Gibyeol uploads hashed phone numbers from your contacts to show events from people you know. Names stay on your phone.',
    NSCameraUsageDescription: 'Gibyeol uses the camera to take photos for your events.',
    NSPhotoLibraryUsageDescription: 'Gibyeol adds the photos that you choose to your events.',
    NSCalendarsUsageDescription: 'Gibyeol adds the events that you choose to your calendar.',
  },
  ko: {
    NSContactsUsageDescription:
      '아는 사람의 소식을 보여 드리기 위해 연락처의 전화번호를 해시 처리해 서버로 보내요. 이름은 휴대폰에만 남아요.',
    NSCameraUsageDescription: '일정에 넣을 사진을 찍을 때 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '직접 고른 사진을 일정에 넣을 때 사용해요.',
    NSCalendarsUsageDescription: '직접 고른 일정을 캘린더에 추가할 때 사용해요.',
  },
};

// Libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_CONTACTS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const environment: Record<string, string | undefined> = process.env;
const appId = environment.APP_ID ?? 'com.gibyeol.app';
const apiBaseUrl = environment.API_BASE_URL?.replace(/\/+$/, '');
const linkBaseUrl = environment.PUBLIC_BASE_URL ?? apiBaseUrl;
// Both platforms verify app links over HTTPS only.
const linkHosts = linkBaseUrl?.startsWith('https://') ? [new URL(linkBaseUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Gibyeol',
  slug: 'gibyeol',
  scheme: 'gibyeol',
  version: VERSION,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  primaryColor: BRAND_COLOR,
  extra: { apiBaseUrl },
  locales: {
    en: { ios: { CFBundleDisplayName: 'Gibyeol', ...PERMISSION_TEXTS.en } },
    ko: {
      ios: { CFBundleDisplayName: '기별', ...PERMISSION_TEXTS.ko },
      android: { app_name: '기별' },
    },
  },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // A backup would copy contact names and the gift ledger off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-background-task',
    'expo-contacts',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // These options leave only NSCalendarsUsageDescription, which iOS 16 needs for the event form.
    [
      'expo-calendar',
      { remindersPermission: false, writeOnlyAccess: true, writeOnlyCalendarPermission: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: BRAND_COLOR }],
    // Android's transfer to a new phone ignores `allowBackup`. This plugin's rules keep the token
    // and the AsyncStorage database out of it.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/logo.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151010' },
      },
    ],
  ],
};

// Android's default of 6 MB is too small for a large gift ledger with contacts and cached events.
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

// Notifications are local. The push entitlement would require a paid developer account to sign.
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

// Android's dialogs and text selection handles use the theme's accent, which defaults to teal.
const withBrandAccentColor: ConfigPlugin = (baseConfig) => {
  const { Colors, Styles } = AndroidConfig;
  const configWithDarkColor = withAndroidColorsNight(baseConfig, (colorsConfig) => {
    colorsConfig.modResults = Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: DARK_THEME_PRIMARY_COLOR,
    });
    return colorsConfig;
  });
  return withAndroidStyles(configWithDarkColor, (stylesConfig) => {
    stylesConfig.modResults = Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};

export default withBrandAccentColor(withoutPushEntitlement(withLargerAsyncStorage(config)));
