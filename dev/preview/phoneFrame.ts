const MAX_PHONE_WIDTH_PIXELS = 500

export function isDesktopWindow(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH_PIXELS
}

/** Loads this page again in an iframe, where modals and `useWindowDimensions` see a phone-sized window. */
export function mountPhoneFrame(): void {
  const frame = document.createElement('iframe')
  frame.className = 'phone-frame'
  frame.src = location.href
  frame.title = 'Covewatch'
  document.body.replaceChildren(frame)
}
