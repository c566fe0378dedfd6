import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { checkBundle } from './release/checkBundle'
import { checkNativeProjects } from './release/checkNativeProjects'
import { checkRequiredSettings } from './release/checkRequiredSettings'

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'covewatch-release-'))

  try {
    checkRequiredSettings()
    await checkNativeProjects(path.join(temporaryDirectory, 'prebuild'))
    checkBundle('ios', path.join(temporaryDirectory, 'export-ios'))
    checkBundle('android', path.join(temporaryDirectory, 'export-android'))
  } finally {
    rmSync(temporaryDirectory, { force: true, recursive: true })
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error instanceof Error ? error.stack : error)
  process.exitCode = 1
})
