import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'com.covewatch.app'
const NOTIFICATION_COLOR = '#CF4A0A'
const SPLASH_BACKGROUND_COLOR = '#0D1B2A'
const REQUIRED_RELEASE_VARIABLES = ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY']

export default function createAppConfig(): ExpoConfig {
  const environment = process.env
  // A production bundle is validated even if APP_VARIANT is still set from a development build.
  const isDevelopment = environment.APP_VARIANT === 'development' && environment.NODE_ENV !== 'production'
  const buildNumber = parseBuildNumber(environment.BUILD_NUMBER || '1')

  if (!isDevelopment) {
    validateReleaseEnvironment(environment)
  }

  return {
    android: {
      adaptiveIcon: {
        backgroundImage: './assets/images/android-icon-background.png',
        foregroundImage: './assets/images/android-icon-foreground.png',
        monochromeImage: './assets/images/android-icon-monochrome.png'
      },
      // WRITE_EXTERNAL_STORAGE is not blocked: expo-image-picker needs it to open the camera on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT'
      ],
      googleServicesFile: environment.GOOGLE_SERVICES_FILE || undefined,
      package: APPLICATION_ID,
      versionCode: buildNumber
    },
    experiments: { reactCompiler: true, typedRoutes: true },
    icon: './assets/images/icon.png',
    ios: {
      buildNumber: String(buildNumber),
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false }
    },
    name: 'Covewatch',
    orientation: 'portrait',
    platforms: ['ios', 'android'],
    plugins: listPlugins(environment, isDevelopment),
    scheme: 'covewatch',
    slug: 'covewatch',
    userInterfaceStyle: 'automatic',
    version
  }
}

function listPlugins(environment: NodeJS.ProcessEnv, isDevelopment: boolean): ExpoConfig['plugins'] {
  const plugins: ExpoConfig['plugins'] = [
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Covewatch uses the camera when you photograph a hazard, a catch or a fish to identify.',
        microphonePermission: false,
        photosPermission: 'Covewatch uses only the photos that you choose for a report, a catch or a fish ID.'
      }
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission:
          'Covewatch uses your location to show and warn you about the hazards near you, and to place the ones you report.',
        motionUsagePermission: false
      }
    ],
    [
      'expo-notifications',
      {
        color: NOTIFICATION_COLOR,
        defaultChannel: 'hazard-alerts',
        // Android draws only the icon's alpha channel.
        icon: './assets/images/splash-icon.png',
        mode: isDevelopment ? 'development' : 'production'
      }
    ],
    ['expo-router', { root: 'src/app', sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { backgroundColor: SPLASH_BACKGROUND_COLOR, image: './assets/images/splash-icon.png', imageWidth: 128 }
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY
      }
    ]
  ]

  // The plugin adds source map uploads to the native builds, which fail without a Sentry project.
  if (environment.SENTRY_ORG && environment.SENTRY_PROJECT) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT }
    ])
  }

  return plugins
}

/** Without this check, `expo prebuild` succeeds with no Maps key and omits Google Maps from the app. */
function validateReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  const missingNames = REQUIRED_RELEASE_VARIABLES.filter(name => !environment[name]?.trim())
  if (missingNames.length > 0) {
    throw new Error(
      `A release build requires ${missingNames.join(', ')}. See .env.example, or set APP_VARIANT=development for a dev client.`
    )
  }

  // Both platforms block cleartext requests in a release build.
  const apiUrl = environment.EXPO_PUBLIC_API_URL
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, got "${apiUrl}"`)
  }
}

function parseBuildNumber(value: string): number {
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, got "${value}"`)
  }

  return Number(value)
}
