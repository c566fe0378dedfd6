import type { CatchFields } from '@domain/entities/Catch'
import { formatCsv } from '@utils/formatCsv'

const COORDINATE_STEPS_PER_DEGREE = 1_000_000
const HEADER = [
  'Date',
  'Time',
  'Time zone',
  'Species',
  'Length (in)',
  'Weight (lb)',
  'Lake',
  'Latitude',
  'Longitude',
  'Note'
]

export function formatCatchCsv(catches: CatchFields[]): string {
  const rows = catches.map(({ caughtAt, lakeName, lat, lengthIn, lng, note, speciesName, weightLb }) => [
    ...formatTimeCells(new Date(caughtAt)),
    speciesName,
    lengthIn,
    weightLb,
    lakeName,
    roundCoordinate(lat),
    roundCoordinate(lng),
    note
  ])

  return formatCsv([HEADER, ...rows])
}

/** The date, time and UTC offset on the phone's clock. dayjs's `format` would take most of a large export's time. */
function formatTimeCells(time: Date): string[] {
  const offsetMinutes = Math.abs(time.getTimezoneOffset())
  const offsetSign = time.getTimezoneOffset() > 0 ? '-' : '+'

  return [
    `${time.getFullYear()}-${padNumber(time.getMonth() + 1)}-${padNumber(time.getDate())}`,
    `${padNumber(time.getHours())}:${padNumber(time.getMinutes())}`,
    `UTC${offsetSign}${padNumber(Math.floor(offsetMinutes / 60))}:${padNumber(offsetMinutes % 60)}`
  ]
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}

function roundCoordinate(degrees: number | null): number | null {
  return degrees && Math.round(degrees * COORDINATE_STEPS_PER_DEGREE) / COORDINATE_STEPS_PER_DEGREE
}
