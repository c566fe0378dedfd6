/** Runs in the page, so it can use nothing from outside its own body. */
export function listScreenDefects(): string[] {
  const RAW_VALUE_PATTERN = /\b(undefined|null|NaN|[a-z]+_[a-z]+|[\da-f]{8}-[\da-f]{4})\b|\d{4}-\d\d-\d\dT|\[object /
  const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
    .map(role => `[role="${role}"]`)
    .concat('input', 'textarea')
    .join()

  const listVisibleElements = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      element => element.checkVisibility({ visibilityProperty: true }) && !element.closest('.leaflet-container')
    )
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement))
  const isOutsideWindow = (element: Element) => {
    const { left, right } = element.getBoundingClientRect()

    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element)
  }

  const textElements = listVisibleElements('body *').filter(element => element.firstChild?.nodeType === Node.TEXT_NODE)
  const controls = listVisibleElements(CONTROL_SELECTOR).filter(element => !element.closest('[aria-hidden="true"]'))

  return [
    ...textElements
      .filter(element => !getComputedStyle(element).fontFamily.includes('Barlow'))
      .map(element => `Text in a system font: ${element.textContent}`),
    ...textElements
      .filter(element => RAW_VALUE_PATTERN.test(element.textContent))
      .map(element => `Text with a raw value: ${element.textContent}`),
    ...textElements.filter(isOutsideWindow).map(element => `Text outside the window: ${element.textContent}`),
    ...controls
      .filter(element => !element.ariaLabel && !element.textContent)
      .map(element => `Control without a label: ${element.outerHTML.slice(0, 200)}`)
  ]
}
