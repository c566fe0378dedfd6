import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..')

// Metro caches modules in the temporary directory with EXPO_PUBLIC_* values inlined. A separate directory keeps the
// placeholders out of real builds.
const CACHE_DIRECTORY = path.join(tmpdir(), 'covewatch-release-cache')

/** Placeholders for every build setting. The checks build nothing that runs, so none of these hosts is contacted. */
export const RELEASE_SETTINGS = {
  APP_VARIANT: '',
  BUILD_NUMBER: '1',
  EXPO_PUBLIC_API_URL: 'https://api.covewatch.invalid',
  EXPO_PUBLIC_SENTRY_DSN: '',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder-ios-maps-key',
  SENTRY_ORG: 'placeholder-organization',
  SENTRY_PROJECT: 'placeholder-project'
}

export type ReleaseSettings = typeof RELEASE_SETTINGS

/** Runs the Expo CLI offline and without `.env`. A failure throws an error whose message includes its stderr. */
export function runExpo(projectDirectory: string, args: string[], overrides: Partial<ReleaseSettings> = {}): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true })
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...RELEASE_SETTINGS,
      ...overrides,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Otherwise the CLI may broadcast a DHCP request to find the machine's network address.
      EXPO_UNSTABLE_HEADLESS: '1',
      TEMP: CACHE_DIRECTORY,
      TMPDIR: CACHE_DIRECTORY
    },
    stdio: ['ignore', 'ignore', 'pipe']
  })
}
