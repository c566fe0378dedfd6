import { cpSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { checkAndroidProject } from './checkAndroidProject'
import { checkIosProject } from './checkIosProject'
import { REPOSITORY_ROOT, runExpo } from './runExpo'

const PREBUILD_INPUTS = ['app.config.ts', 'assets/images', 'package.json']

/** Generates the projects in `projectDirectory`, because `expo prebuild` also rewrites package.json. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), { recursive: true })
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')

  runExpo(projectDirectory, ['prebuild', '--no-install'])

  await checkAndroidProject(path.join(projectDirectory, 'android'))
  checkIosProject(path.join(projectDirectory, 'ios'))
}
