import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { RELEASE_SETTINGS } from './runExpo'

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription'
]

export function checkIosProject(iosDirectory: string): void {
  const appDelegate = readFileSync(path.join(iosDirectory, 'Covewatch/AppDelegate.swift'), 'utf8')
  const entitlements = readFileSync(path.join(iosDirectory, 'Covewatch/Covewatch.entitlements'), 'utf8')
  const infoPlist = readFileSync(path.join(iosDirectory, 'Covewatch/Info.plist'), 'utf8')
  const podfile = readFileSync(path.join(iosDirectory, 'Podfile'), 'utf8')

  assert.ok(podfile.includes("pod 'react-native-maps/Google'"), 'The Podfile does not include react-native-maps/Google')
  assert.ok(
    appDelegate.includes(`GMSServices.provideAPIKey("${RELEASE_SETTINGS.GOOGLE_MAPS_IOS_API_KEY}")`),
    'AppDelegate.swift does not provide GOOGLE_MAPS_IOS_API_KEY'
  )
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_KEYS)
  assert.match(entitlements, /aps-environment<\/key>\s*<string>production/)
  assert.ok(!infoPlist.includes('UIBackgroundModes'), 'Info.plist must not declare UIBackgroundModes')

  console.log(`Project (ios): has the Maps key and the ${EXPECTED_USAGE_KEYS.length} expected usage descriptions`)
}
