const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/
const THOUSANDS_SEPARATOR_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/

/** Accepts a decimal point or a decimal comma. Returns null for other text and for an ambiguous comma, as in "1,250". */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim()
  if (!DECIMAL_PATTERN.test(trimmedText) || THOUSANDS_SEPARATOR_PATTERN.test(trimmedText)) {
    return null
  }

  return Number(trimmedText.replace(',', '.'))
}
