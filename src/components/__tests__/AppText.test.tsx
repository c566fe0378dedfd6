import { getDefaultNormalizer, render, screen } from '@testing-library/react-native'
import { AppText } from '../AppText'

// The default normalizer replaces a no-break space with an ordinary one.
const EXACT_WHITESPACE = { normalizer: getDefaultNormalizer({ collapseWhitespace: false }) }

it('joins each time to its AM or PM with a no-break space', () => {
  render(<AppText>9:30 AM – 3 PM</AppText>)

  expect(screen.root).toHaveTextContent('9:30\u00A0AM – 3\u00A0PM', EXACT_WHITESPACE)
})

it.each([
  ['from Mon 4 PM', 'from Mon\u00A04\u00A0PM'],
  ['Tuesday, Jan 12', 'Tuesday, Jan\u00A012'],
  ['Updated 1 week ago', 'Updated 1\u00A0week ago']
])('joins the number in "%s" to its weekday, month or unit', (text, expectedText) => {
  render(<AppText>{text}</AppText>)

  expect(screen.root).toHaveTextContent(expectedText, EXACT_WHITESPACE)
})

it('joins a time that is one of several children', () => {
  const timeText = '1:45 PM'

  render(<AppText>Updated {timeText}</AppText>)

  expect(screen.root).toHaveTextContent('Updated 1:45\u00A0PM', EXACT_WHITESPACE)
})

it('keeps the ordinary space before a word that starts with AM', () => {
  render(<AppText>30 AMP shore power</AppText>)

  expect(screen.root).toHaveTextContent('30 AMP shore power', EXACT_WHITESPACE)
})
