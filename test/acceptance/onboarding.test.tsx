import { fireEvent, screen } from '@testing-library/react-native'
import { createUniqueEmail } from '../support/createTestBackend'
import { enterText, pressButton, requestSignInCode, signIn } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

describe('onboarding', () => {
  it('takes a new user through sign-in and the location prompt to their lake', async () => {
    await createTestContext({ isOnboarded: false })

    await pressButton('I understand')
    await pressButton('Sign in with email')
    await signIn(createUniqueEmail())
    await enterText('Display name', 'New boater')
    await pressButton('Continue')
    await pressButton('Use my location')

    expect(await screen.findByText('Loon Pond')).toBeOnTheScreen()
  })

  it('opens on a searched lake when location is denied', async () => {
    await createTestContext({ isOnboarded: false, locationPromptResult: 'denied' })

    await pressButton('I understand')
    await pressButton('Continue as a guest')
    await pressButton('Use my location')
    await enterText('Lake name', 'herron')
    await pressButton(/Heron Reservoir/)

    expect(await screen.findByText('From the middle of Heron Reservoir')).toBeOnTheScreen()
  })

  it('does not let a deep link skip the safety notice', async () => {
    await createTestContext({ isOnboarded: false, url: '/lake-search' })

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen()
  })

  it('shows the full safety notice', async () => {
    await createTestContext({ isOnboarded: false })

    fireEvent.press(await screen.findByRole('link', { name: 'Read the full notice' }))

    expect(await screen.findByText('Follow local rules')).toBeOnTheScreen()
  })
})

describe('sign-in', () => {
  it('copies a guest’s safety acceptance to the new account', async () => {
    const email = createUniqueEmail()
    await createTestContext({ settings: { acceptedSafetyAt: '2026-05-01T10:00:00.000Z' }, url: '/sign-in' })

    await signIn(email)
    await screen.findByText('What should we call you?')

    const { session } = await backend.createUser({ email })
    expect(session.user.acceptedSafetyAt).toBe('2026-05-01T10:00:00Z')
  })

  it('shows the server’s message for a wrong code', async () => {
    await createTestContext({ url: '/sign-in' })
    const code = await requestSignInCode(createUniqueEmail())

    await enterText('6-digit code', String(999_999 - Number(code)).padStart(6, '0'))

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen()
  })

  it('keeps the email when there is no connection', async () => {
    await createTestContext({ isOnline: false, url: '/sign-in' })

    await enterText('Email', 'boater@example.com')
    await pressButton('Email me a code')
    await screen.findByText(/Check your signal/)

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('boater@example.com')
  })
})
