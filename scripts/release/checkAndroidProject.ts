import { AndroidConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'
import { RELEASE_SETTINGS, REPOSITORY_ROOT } from './runExpo'

const { getMainApplicationMetaDataValue, readAndroidManifestAsync } = AndroidConfig.Manifest

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE'
]

const lockFileSchema = z.object({ packages: z.record(z.string(), z.unknown()) })

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'))
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readAndroidManifestAsync))

  assert.equal(
    getMainApplicationMetaDataValue(appManifest, 'com.google.android.geo.API_KEY'),
    RELEASE_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY
  )
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS)

  console.log(`Project (android): has the Maps key and the ${EXPECTED_PERMISSIONS.length} expected permissions`)
}

/** Covers npm packages only: the manifests of their Maven dependencies are not available without Gradle. */
function listLibraryManifestPaths(): string[] {
  const lockFile = lockFileSchema.parse(
    JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'))
  )

  return Object.keys(lockFile.packages)
    .map(packageDirectory => path.join(REPOSITORY_ROOT, packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
}

/** Returns the sorted union of the declared permissions without the removed ones, as Gradle's manifest merger does. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(element => element.$)
  const names = new Set(declarations.map(declaration => declaration['android:name']))

  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') {
      names.delete(declaration['android:name'])
    }
  }

  return [...names].sort()
}
