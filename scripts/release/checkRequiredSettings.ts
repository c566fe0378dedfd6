import assert from 'node:assert/strict'
import { REPOSITORY_ROOT, runExpo, type ReleaseSettings } from './runExpo'

const INVALID_SETTINGS: { name: keyof ReleaseSettings; value: string }[] = [
  { name: 'EXPO_PUBLIC_API_URL', value: '' },
  { name: 'EXPO_PUBLIC_API_URL', value: 'http://api.covewatch.invalid' },
  { name: 'GOOGLE_MAPS_ANDROID_API_KEY', value: '' },
  { name: 'GOOGLE_MAPS_IOS_API_KEY', value: '' }
]

export function checkRequiredSettings(): void {
  for (const { name, value } of INVALID_SETTINGS) {
    assert.throws(
      () => runExpo(REPOSITORY_ROOT, ['config'], { [name]: value }),
      new RegExp(name),
      `The release config must fail with an error that names ${name} when its value is "${value}"`
    )
  }

  console.log('Settings: the release config rejects a missing Maps key and a missing or cleartext API URL')
}
