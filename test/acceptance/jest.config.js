const path = require('node:path')
const appConfig = require('../../jest.config')

const rootDir = path.resolve(__dirname, '../..')

module.exports = {
  globalSetup: '<rootDir>/test/acceptance/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/acceptance/support/globalTeardown.ts',
  // Each worker has its own server and database.
  maxWorkers: 2,
  projects: appConfig.projects.map(project => ({
    ...project,
    rootDir,
    roots: ['<rootDir>/test/acceptance'],
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/testHooks.ts']
  })),
  rootDir,
  testTimeout: 120_000
}
