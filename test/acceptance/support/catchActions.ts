import { screen } from '@testing-library/react-native'
import type { TestUser } from '../../support/createTestBackend'
import { enterText, pressButton, waitForLabelRemoval } from './actions'
import { createTestContext } from './createTestContext'

/** Resolves once the log is downloaded. */
export async function openLog(user: TestUser) {
  const testContext = await createTestContext({ url: '/catches', user })
  await screen.findByText(/^\d+ (\/ 25|catch)/)

  return testContext
}

export async function startCatch(speciesName = 'Walleye') {
  await pressButton('Log catch')
  await enterText('Species', speciesName)
}

export async function saveCatch(label = 'Save catch') {
  await pressButton(label)
  await waitForLabelRemoval('Length in inches')
}
