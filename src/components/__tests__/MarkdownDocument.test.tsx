import { render, screen } from '@testing-library/react-native'
import { MarkdownDocument } from '../MarkdownDocument'

describe('MarkdownDocument', () => {
  it('exposes a heading to screen readers', () => {
    render(<MarkdownDocument markdown={'## In an emergency\nCall 911.'} />)

    expect(screen.getByRole('heading')).toHaveTextContent('In an emergency')
  })
})
