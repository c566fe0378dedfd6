import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { pressButton } from './actions'

const FISH_STYLES = {
  bass: { back: '#3F5B2C', background: '#2E6F8E', belly: '#E4E6C3', heightScale: 1 },
  bluegill: { back: '#27505A', background: '#6F8F55', belly: '#F0A23B', heightScale: 1.45 },
  catfish: { back: '#46525E', background: '#C9A36B', belly: '#EDEBE4', heightScale: 0.8 },
  crappie: { back: '#6A7566', background: '#7A5638', belly: '#F3F4EA', heightScale: 1.25 }
}

type FishStyleName = keyof typeof FISH_STYLES

/** Draws an 800 × 600 JPEG of a fish. */
export function drawFishPhoto(styleName: FishStyleName = 'bass'): Promise<Buffer> {
  const { back, background, belly, heightScale } = FISH_STYLES[styleName]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="-100 -75 200 150">
    <linearGradient id="body" x2="0" y2="1"><stop offset=".2" stop-color="${back}"/><stop offset=".85" stop-color="${belly}"/></linearGradient>
    <radialGradient id="light"><stop stop-color="#fff" stop-opacity=".45"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect x="-100" y="-75" width="200" height="150" fill="${background}"/>
    <circle cy="-20" r="120" fill="url(#light)"/>
    <g transform="rotate(-8)">
      <g transform="scale(1 ${heightScale})" fill="${back}">
        <path d="M-48 0-76-19Q-68 0-76 19ZM-32-10Q-30-32-8-24Q8-38 30-18ZM-30 10Q-28 30-8 18ZM12 18Q10 34 28 19Z"/>
        <path d="M72 1C52-28-8-28-55-6V6C-8 28 50 28 72 1Z" fill="url(#body)"/>
        <path d="M42-13Q32 2 42 15M72 1 57 5M32 4Q14 4 16 12Q26 12 32 4" fill="none" stroke="${back}"/>
      </g>
      <circle cx="55" cy="-5" r="3" stroke="#E9D48A" stroke-width="1.4"/>
    </g>
  </svg>`

  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}

export async function chooseFishPhoto(page: Page): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose from gallery')])
  await fileChooser.setFiles({ buffer: await drawFishPhoto(), mimeType: 'image/jpeg', name: 'fish.jpg' })
}
