import { render, screen } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'
import { FullScreenModal } from '../Sheets/FullScreenModal'
import { ModalSheet } from '../Sheets/ModalSheet'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))
jest.mock('@hooks/useGoBack', () => ({ useGoBack: jest.fn() }))

describe.each([
  ['ModalSheet', ModalSheet],
  ['FullScreenModal', FullScreenModal]
])('%s', (_name, Modal) => {
  function renderModal({ isFocused }: { isFocused: boolean }): void {
    jest.mocked(useIsFocused).mockReturnValue(isFocused)
    render(
      <Modal onClose={jest.fn()} title="Get help">
        {null}
      </Modal>
    )
  }

  it('shows while its screen is focused', () => {
    renderModal({ isFocused: true })

    expect(screen.getByText('Get help')).toBeOnTheScreen()
  })

  it('hides while another screen is above its own', () => {
    renderModal({ isFocused: false })

    expect(screen.queryByText('Get help')).not.toBeOnTheScreen()
  })
})
