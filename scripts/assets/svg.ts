import type { SvgPath } from '@/types/artwork'
import kebabCase from 'lodash/kebabCase'

/** A square image. `content` is SVG markup in a view box of `size` × `size`; `name` has no file extension. */
export type Drawing = { content: string; name: string; size: number }

type PathLayout = { artworkSize: number; canvasSize: number; viewBoxSize: number }

/** Scales `paths` from `viewBoxSize` to `artworkSize` and centers them on the canvas. */
export function drawPaths(paths: SvgPath[], { artworkSize, canvasSize, viewBoxSize }: PathLayout): string {
  const margin = (canvasSize - artworkSize) / 2
  const transform = `translate(${margin} ${margin}) scale(${artworkSize / viewBoxSize})`

  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round" transform="${transform}">
    ${paths.map(drawPath).join('')}
  </g>`
}

function drawPath(path: SvgPath): string {
  const attributes = Object.entries(path).map(([name, value]) => `${kebabCase(name)}="${String(value)}"`)

  return `<path ${attributes.join(' ')} />`
}
