import { Resvg } from '@resvg/resvg-js'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { listAppIconDrawings } from './assets/appIconDrawings'
import { listMarkerDrawings } from './assets/markerDrawings'
import type { Drawing } from './assets/svg'

const IMAGE_DIRECTORY = path.resolve(__dirname, '../assets/images')
const MARKER_DIRECTORY = path.resolve(__dirname, '../assets/markers')
const LABEL_FONT_FILE = require.resolve('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf')
const PIXEL_RATIOS = [1, 2, 3]

function renderPng({ content, size }: Drawing, pixelRatio = 1): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: size * pixelRatio },
    font: { fontFiles: [LABEL_FONT_FILE], loadSystemFonts: false }
  })

  return renderer.render().asPng()
}

async function generateMarkers(): Promise<void> {
  await rm(MARKER_DIRECTORY, { force: true, recursive: true })
  await mkdir(MARKER_DIRECTORY, { recursive: true })

  for (const drawing of listMarkerDrawings()) {
    for (const pixelRatio of PIXEL_RATIOS) {
      const fileName = pixelRatio === 1 ? `${drawing.name}.png` : `${drawing.name}@${pixelRatio}x.png`

      await sharp(renderPng(drawing, pixelRatio))
        .png({ compressionLevel: 9, dither: 0, palette: true })
        .toFile(path.join(MARKER_DIRECTORY, fileName))
    }
  }
}

async function generateAppIcons(): Promise<void> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true })

  for (const drawing of listAppIconDrawings()) {
    await writeFile(path.join(IMAGE_DIRECTORY, `${drawing.name}.png`), renderPng(drawing))
  }
}

void Promise.all([generateMarkers(), generateAppIcons()])
