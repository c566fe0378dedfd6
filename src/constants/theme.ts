const lightColors = {
  alarm: '#C92A2A',
  bestWindow: 'rgba(20, 122, 90, 0.08)',
  boat: '#1479D0',
  border: '#DDE4EB',
  canvas: '#F3F6F9',
  caution: '#A35200',
  controlBorder: '#B6C3D0',
  danger: '#C92A2A',
  dangerTint: '#FDECEC',
  fishingExcellent: '#147A5A',
  fishingGood: '#62B594',
  header: '#14283C',
  mapLand: '#EEF0E8',
  mapShoreline: '#5B8DB3',
  mapWater: '#E3F1FB',
  mapZone: '#12A06E',
  night: '#F0F3F7',
  onAlarm: '#FFFFFF',
  onDanger: '#FFFFFF',
  onPrimary: '#FFFFFF',
  onReport: '#FFFFFF',
  precipitation: '#3D96D4',
  primary: '#0B66A3',
  primaryTint: '#E3F0F9',
  report: '#CF4A0A',
  scrim: 'rgba(13, 27, 42, 0.5)',
  success: '#0F6249',
  successTint: '#DDF3EA',
  surface: '#FFFFFF',
  text: '#14283C',
  textMuted: '#54657A',
  warning: '#6B4000',
  warningTint: '#FFF1CC'
}

export type ColorName = keyof typeof lightColors

export type Theme = {
  colors: Record<ColorName, string>
  name: 'light' | 'dark'
}

export const LIGHT_THEME: Theme = { colors: lightColors, name: 'light' }

export const DARK_THEME: Theme = {
  colors: {
    alarm: '#C92A2A',
    bestWindow: 'rgba(127, 217, 180, 0.13)',
    boat: '#1479D0',
    border: '#2B4157',
    canvas: '#0D1B2A',
    caution: '#FFC65C',
    controlBorder: '#47617B',
    danger: '#FF8C8C',
    dangerTint: '#43202A',
    fishingExcellent: '#7FD9B4',
    fishingGood: '#3C9877',
    header: '#102235',
    mapLand: '#1B2530',
    mapShoreline: '#4A7FA8',
    mapWater: '#0B2034',
    mapZone: '#5FD3A4',
    night: '#122335',
    onAlarm: '#FFFFFF',
    onDanger: '#0D1B2A',
    onPrimary: '#0D1B2A',
    onReport: '#FFFFFF',
    precipitation: '#4FA3DD',
    primary: '#6DB8EE',
    primaryTint: '#1C3D5A',
    report: '#CF4A0A',
    scrim: 'rgba(0, 0, 0, 0.6)',
    success: '#7FD9B4',
    successTint: '#123A2E',
    surface: '#172B3F',
    text: '#EEF4FA',
    textMuted: '#A9BBCD',
    warning: '#FFD683',
    warningTint: '#3D2F0E'
  },
  name: 'dark'
}

export const FONT_FAMILY = {
  bold: 'Barlow_700Bold',
  figure: 'BarlowSemiCondensed_600SemiBold',
  italic: 'Barlow_500Medium_Italic',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold'
}

export const TYPOGRAPHY = {
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 19 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 40 },
  figure: { fontFamily: FONT_FAMILY.figure, fontSize: 20, lineHeight: 26 },
  figureDisplay: { fontFamily: FONT_FAMILY.figure, fontSize: 56, lineHeight: 64 },
  figureHero: { fontFamily: FONT_FAMILY.figure, fontSize: 44, lineHeight: 52 },
  figureLarge: { fontFamily: FONT_FAMILY.figure, fontSize: 28, lineHeight: 34 },
  footnote: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 }
}

export type TextVariant = keyof typeof TYPOGRAPHY

/** As on both platforms, large text grows less than body text with the system's text size. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  body: 2,
  bodyStrong: 2,
  button: 1.8,
  caption: 2,
  captionStrong: 2,
  display: 1.3,
  figure: 1.5,
  figureDisplay: 1.2,
  figureHero: 1.2,
  figureLarge: 1.4,
  footnote: 2,
  heading: 1.7,
  title: 1.4
}

export const SPACING = { lg: 16, md: 12, sm: 8, xl: 24, xs: 4, xxl: 32 }

export const RADIUS = { card: 12, control: 8, sheet: 16 }

export const TOUCH_TARGET_SIZE = 48

export const REPORT_BUTTON_SIZE = 64

/** The light outline separates a dark control from dark water, and is invisible in the light theme. */
export const FLOATING_SHADOW = '0 0 0 1px rgba(255, 255, 255, 0.2), 0 2px 8px rgba(13, 27, 42, 0.22)'
