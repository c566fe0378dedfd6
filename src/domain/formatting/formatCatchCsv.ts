import type { CatchFields } from '@domain/entities/Catch'
import { formatCsv } from '@utils/formatCsv'
import dayjs from 'dayjs'
import round from 'lodash/round'

const COORDINATE_DECIMAL_COUNT = 6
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
  const rows = catches.map(({ caughtAt, lakeName, lat, lengthIn, lng, note, speciesName, weightLb }) => {
    const time = dayjs(caughtAt)

    return [
      time.format('YYYY-MM-DD'),
      time.format('HH:mm'),
      time.format('[UTC]Z'),
      speciesName,
      lengthIn,
      weightLb,
      lakeName,
      lat && round(lat, COORDINATE_DECIMAL_COUNT),
      lng && round(lng, COORDINATE_DECIMAL_COUNT),
      note
    ]
  })

  return formatCsv([HEADER, ...rows])
}
