import type { ExpoConfig } from 'expo/config';

const LAUNCH_BACKGROUND = '#FFE3CC';

const config: ExpoConfig = {
  name: 'Doodlecove',
  slug: 'doodlecove',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.doodlecove',
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.doodlecove',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: LAUNCH_BACKGROUND,
    },
    // A child's drafts and session stay out of cloud backups.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE is not blocked, because expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: LAUNCH_BACKGROUND },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Your child can take a selfie and disguise it with a filter. The undisguised photo never leaves this device.',
        photosPermission: 'Your child can pick a photo to draw on. Photos with faces are never shared.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
