import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'
import { RELEASE_SETTINGS, REPOSITORY_ROOT, runExpo } from './runExpo'

const MAX_BUNDLE_SIZE_BYTES = 8_000_000

// Paths in a source map start at the project root, as in /src/registerApp.tsx.
const REQUIRED_SOURCES = ['/index.ts', '/src/app/_layout.tsx']
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*__tests__\/|\/node_modules\/leaflet\//

// React Native has no Hermes compiler for Arm Linux.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64'

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): void {
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']
  runExpo(REPOSITORY_ROOT, [
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...bytecodeArgs
  ])

  const bundlePath = findBundlePath(path.join(outputDirectory, '_expo/static/js', platform))
  const bundle = readFileSync(bundlePath)
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')))
  const missingSources = REQUIRED_SOURCES.filter(source => !sources.includes(source))
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))

  assert.ok(missingSources.length === 0, `The ${platform} source map does not list ${missingSources.join(', ')}`)
  assert.ok(forbiddenSources.length === 0, `The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`)
  assert.ok(
    bundle.includes(RELEASE_SETTINGS.EXPO_PUBLIC_API_URL),
    `The ${platform} bundle does not contain EXPO_PUBLIC_API_URL`
  )
  assert.ok(
    bundle.length < MAX_BUNDLE_SIZE_BYTES,
    `The ${platform} bundle must be smaller than ${MAX_BUNDLE_SIZE_BYTES} bytes, got ${bundle.length}`
  )

  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript'
  console.log(`Bundle (${platform}): ${(bundle.length / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`)
}

function findBundlePath(bundleDirectory: string): string {
  const [fileName, ...otherFileNames] = readdirSync(bundleDirectory).filter(name => !name.endsWith('.map'))
  assert.ok(fileName && otherFileNames.length === 0, `Expected exactly one bundle in ${bundleDirectory}`)

  return path.join(bundleDirectory, fileName)
}
