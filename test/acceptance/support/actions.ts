import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { backend } from './backend'

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }))
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }))
}

/** A tab of the bottom bar has the role `button` on iOS. */
export async function pressTab(title: string): Promise<void> {
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name: new RegExp(`^${title}(,|$)`) }))
}

/** Moves a scrubber by one item, as a screen reader does. */
export async function adjustScrubber(label: string | RegExp, actionName: 'increment' | 'decrement'): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } })
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function waitForTextRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}

export async function waitForLabelRemoval(label: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0))
}

/** Resolves once the app has stored the boundary and the hazards of the empty Loon Pond. */
export async function waitForEmptyLake(): Promise<void> {
  await screen.findByText('Loon Pond')
  await screen.findByText(/^No hazards reported here/)
}

export function getNearbyList() {
  return within(screen.getByTestId('nearby-list'))
}

/** Opens Report Hazard from the map and chooses the type. */
export async function startReport(typeLabel = 'Rock'): Promise<void> {
  await pressButton('Report a hazard')
  await pressRadio(typeLabel)
}

export async function attachPhoto(): Promise<void> {
  await pressButton('Add photo')
  await pressButton('Take a photo')
  await screen.findByRole('button', { name: 'Change photo' })
}

export async function submitReport(): Promise<void> {
  await pressButton('Submit report')
  await waitForTextRemoval('What is it?')
}

export async function requestSignInCode(email: string): Promise<string> {
  await enterText('Email', email)
  await pressButton('Email me a code')
  await screen.findByText('Check your email')

  return backend.getSignInCode(email)
}

/** Completes the sign-in screen up to the code; a new user is then asked for a display name. */
export async function signIn(email: string): Promise<void> {
  await enterText('6-digit code', await requestSignInCode(email))
}
