import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createStore } from 'zustand'
import { PhotoImage } from '../PhotoImage'

const mockSessionStore = createStore<{ token: string | null }>(() => ({ token: null }))

jest.mock('@hooks/useDependencies', () => ({
  useDependencies: () => ({ apiUrl: 'http://api.test', sessionRepository: mockSessionStore })
}))
jest.mock('@hooks/useIsOnline', () => ({ useIsOnline: () => true }))

function renderFailedPrivatePhoto(): void {
  mockSessionStore.setState({ token: null })
  render(<PhotoImage label="Walleye" photo={{ isPrivate: true, kind: 'uploaded', url: '/photo' }} style={null} />)
  fireEvent(screen.getByLabelText('Walleye'), 'error', { nativeEvent: { error: 'HTTP status 401' } })
}

describe('a private photo that fails to load without a session', () => {
  it('is shown as unavailable', () => {
    renderFailedPrivatePhoto()

    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen()
  })

  it('loads again after a sign-in', () => {
    renderFailedPrivatePhoto()

    act(() => mockSessionStore.setState({ token: 'token-2' }))

    expect(screen.getByLabelText('Walleye')).toBeOnTheScreen()
  })
})
