import { screen, render, userEvent } from '@testing-library/react-native'
import { LocationStep } from '../LocationStep'

const mockError = new Error('Another permission request is in progress')
const mockShowError = jest.fn()

jest.mock('@hooks/useDependencies', () => ({ useDependencies: () => ({}) }))
jest.mock('@hooks/useRequestLocation', () => ({ useRequestLocation: () => () => Promise.reject(mockError) }))
jest.mock('@hooks/useToast', () => ({ useToast: () => ({ showError: mockShowError }) }))

describe('LocationStep', () => {
  it('shows the error of a rejected permission request', async () => {
    render(<LocationStep />)

    await userEvent.press(screen.getByRole('button', { name: 'Use my location' }))

    expect(mockShowError).toHaveBeenCalledWith(mockError)
  })
})
