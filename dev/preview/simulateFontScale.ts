import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native'

type Fiber = { memoizedProps: TextProps; return: Fiber | null; type: unknown }

const DEFAULT_BROWSER_FONT_SIZE_PIXELS = 16

/** Scales text by the browser's font size setting, as a phone does by its own. react-native-web has no font scaling. */
export function simulateFontScale(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE_PIXELS
  if (fontScale === 1) {
    return
  }

  Dimensions.get('window').fontScale = fontScale
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale
  })
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *')) {
      scaleText(element, fontScale)
    }
  }).observe(document.body, { childList: true, subtree: true })
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = getTextProps(element)
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  const textScale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1
  if (fontSize) {
    element.style.fontSize = `${fontSize * textScale}px`
  }
  if (lineHeight) {
    element.style.lineHeight = `${lineHeight * textScale}px`
  }
}

/** The font scaling props do not reach the DOM, so they are read from the element's React fiber. */
function getTextProps(element: HTMLElement): TextProps {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1]
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return
  }

  return fiber?.memoizedProps ?? {}
}
