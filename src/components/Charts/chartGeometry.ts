/** The margin that a plot needs so that a `ChartDot` at its edge is not clipped. */
export const PLOT_INSET = 6

export type ChartPoint = { x: number; y: number }

export type Domain = { max: number; min: number }

export type Scale = (value: number) => number

/** Maps `domain.min` to `start` and `domain.max` to `end`. */
export function createScale({ max, min }: Domain, start: number, end: number): Scale {
  return value => start + ((value - min) / (max - min)) * (end - start)
}

/** Spans the known `values`, and at least `minSpan` around their middle, so that noise does not look like a trend. */
export function getFittedDomain(values: (number | null)[], minSpan: number): Domain {
  const knownValues = values.filter(value => value !== null)
  if (knownValues.length === 0) {
    return { max: minSpan, min: 0 }
  }

  const max = Math.max(...knownValues)
  const min = Math.min(...knownValues)
  const margin = Math.max(0, minSpan - (max - min)) / 2

  return { max: max + margin, min: min - margin }
}

/** Runs from zero to the largest known value, and at least to `minSpan`. */
export function getZeroBasedDomain(values: (number | null)[], minSpan: number): Domain {
  return getFittedDomain([0, minSpan, ...values], minSpan)
}

/** A null point leaves a gap. A point between two gaps is a line of length zero, which round caps draw as a dot. */
export function buildLinePath(points: (ChartPoint | null)[]): string {
  return splitAtGaps(points)
    .map(segment => `M${buildCurve(segment)}${segment.length === 1 ? 'h0' : ''}`)
    .join('')
}

export function buildAreaPath(points: (ChartPoint | null)[], baselineY: number): string {
  return splitAtGaps(points)
    .map(segment => `M${buildCurve(segment)}V${baselineY}H${roundCoordinate(segment[0].x)}Z`)
    .join('')
}

type Segment = [ChartPoint, ...ChartPoint[]]

function splitAtGaps(points: (ChartPoint | null)[]): Segment[] {
  const segments: Segment[] = []
  points.forEach((point, index) => {
    if (point && points[index - 1]) {
      segments.at(-1)?.push(point)
    } else if (point) {
      segments.push([point])
    }
  })

  return segments
}

/** A monotone cubic curve: it never draws a peak or a dip that the data does not have. */
function buildCurve(segment: Segment): string {
  return segment
    .map((point, index) => {
      const previous = segment[index - 1]
      if (!previous) {
        return formatPoint(point.x, point.y)
      }

      const step = (point.x - previous.x) / 3
      const startY = previous.y + step * getTangentSlope(segment[index - 2], previous, point)
      const endY = point.y - step * getTangentSlope(previous, point, segment[index + 1])

      return `C${formatPoint(previous.x + step, startY)} ${formatPoint(point.x - step, endY)} ${formatPoint(point.x, point.y)}`
    })
    .join('')
}

/** The harmonic mean of the slopes on both sides of `point`, or zero at an extreme and at the ends. */
function getTangentSlope(previous: ChartPoint | undefined, point: ChartPoint, next: ChartPoint | undefined): number {
  if (!previous || !next) {
    return 0
  }

  const leftSlope = (point.y - previous.y) / (point.x - previous.x)
  const rightSlope = (next.y - point.y) / (next.x - point.x)
  const slopeProduct = leftSlope * rightSlope

  // Points share an x before a plot is measured, and a NaN in a path crashes the native SVG parser.
  return slopeProduct > 0 && Number.isFinite(slopeProduct) ? (2 * slopeProduct) / (leftSlope + rightSlope) : 0
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`
}

/** lodash's `round` converts through strings, which is slow for the hundreds of coordinates in a path. */
function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10
}
