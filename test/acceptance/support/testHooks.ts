import { configure } from '@testing-library/react-native'
import { format } from 'node:util'
import { Dimensions } from 'react-native'
import { resetDatabase } from '../../support/testDatabase'
import { resetAppState } from './appState'
import { backend, testServer } from './backend'
import { runTeardownCallbacks } from './teardown'

declare global {
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined
}

const PHONE_METRICS = { fontScale: 1, height: 844, scale: 3, width: 390 }

const consoleErrors: string[] = []

configure({ asyncUtilTimeout: 15_000 })
// The preset's window has a font scale of 2, which selects the layouts for large text.
Dimensions.set({ screen: PHONE_METRICS, window: PHONE_METRICS })

beforeEach(async () => {
  // Real responses, sockets and timers update the app at any moment, so React must not require act() around them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)))
  resetAppState()
  await resetDatabase(testServer.databaseName, { hasDemoHazards: false })
  await backend.resetProviders()
})

afterEach(async () => {
  await runTeardownCallbacks()
  if (consoleErrors.length > 0) {
    throw new Error(`Unexpected console.error:\n${consoleErrors.splice(0).join('\n\n')}`)
  }
})
