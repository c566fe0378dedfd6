const { availableParallelism } = require('node:os')
const path = require('node:path')
const appConfig = require('../../jest.config')

// Each worker has its own server and database. The limit keeps them within PostgreSQL's default of 100 connections.
const MAX_WORKER_COUNT = 4

const rootDir = path.resolve(__dirname, '../..')

module.exports = {
  globalSetup: '<rootDir>/test/acceptance/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/acceptance/support/globalTeardown.ts',
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: appConfig.projects.map(project => ({
    ...project,
    rootDir,
    roots: ['<rootDir>/test/acceptance'],
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/testHooks.ts'],
    testEnvironment: '<rootDir>/test/acceptance/support/AcceptanceEnvironment.js'
  })),
  rootDir,
  testTimeout: 120_000
}
