import { DARK_THEME, LIGHT_THEME, type ColorName } from '../theme'

const MIN_TEXT_CONTRAST_RATIO = 4.5

const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'primary', 'danger', 'warning', 'caution', 'success']

type ColorPair = [foreground: ColorName, background: ColorName]

const COLOR_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.map((foreground): ColorPair => [foreground, 'canvas']),
  ...TEXT_COLORS.map((foreground): ColorPair => [foreground, 'surface']),
  ...TEXT_COLORS.map((foreground): ColorPair => [foreground, 'primaryTint']),
  ...TEXT_COLORS.map((foreground): ColorPair => [foreground, 'night']),
  ['danger', 'dangerTint'],
  ['fishingExcellent', 'surface'],
  ['onAlarm', 'alarm'],
  ['onDanger', 'danger'],
  ['onPrimary', 'primary'],
  ['onReport', 'report'],
  ['success', 'successTint'],
  ['surface', 'danger'],
  ['surface', 'text'],
  ['text', 'border'],
  ['warning', 'warningTint']
]

/** The relative luminance that WCAG 2.2 defines, for a `#RRGGBB` color. */
function computeLuminance(hexColor: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255

    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  }

  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5)
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance)

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([LIGHT_THEME, DARK_THEME])('$name theme', ({ colors }) => {
  it.each(COLOR_PAIRS)('gives %s text enough contrast on %s', (foreground, background) => {
    const contrastRatio = computeContrastRatio(colors[foreground], colors[background])

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO)
  })

  it.each(TEXT_COLORS)('gives %s text of the dark theme enough contrast on the lake header', foreground => {
    const contrastRatio = computeContrastRatio(DARK_THEME.colors[foreground], colors.header)

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO)
  })
})
