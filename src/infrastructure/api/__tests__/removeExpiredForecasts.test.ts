import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { addHours, buildDay, buildForecast, buildHour, buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { buildDayOutlook, buildFishingOutlook } from '@domain/__tests__/fishingBuilders'
import { dehydrate, QueryClient } from '@tanstack/react-query'
import { removeExpiredForecasts } from '../removeExpiredForecasts'

const LAKE_KEY = getLakeQueryKey('lake-1')
const FORECAST_KEY = [...LAKE_KEY, 'forecast', { isPro: true }]
const FISHING_KEY = [...LAKE_KEY, 'fishing', { isPro: false }]
const DAY_OUTLOOK_KEY = [...PRIVATE_QUERY_KEY, ...LAKE_KEY, 'dayOutlook']

const FORECAST = buildForecast({ detailedDays: [buildDay({ hours: [buildHour({ start: buildLocalTime(100) })] })] })
const FISHING = { guide: { baits: ['Jig'] }, outlook: buildFishingOutlook() }
const DAY_OUTLOOK = buildDayOutlook({ selectableDates: ['2027-06-01', '2027-06-07'] })

function listPersistedData(queryKey: unknown[], data: unknown, elapsedHourCount: number): unknown[] {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  queryClient.setQueryData(queryKey, data)

  return removeExpiredForecasts(dehydrate(queryClient).queries, addHours(elapsedHourCount)).map(
    ({ state }) => state.data
  )
}

it.each([
  ['a forecast during its last detailed hour', FORECAST_KEY, FORECAST, 100.5],
  ['a current fishing outlook', FISHING_KEY, FISHING, 0],
  ['the planner’s dates while one remains', [...DAY_OUTLOOK_KEY, null], DAY_OUTLOOK, 72],
  ['another query of any age', [...LAKE_KEY, 'levels'], { latest: null }, 1000]
])('keeps %s', (_name, queryKey, data, elapsedHourCount) => {
  expect(listPersistedData(queryKey, data, elapsedHourCount)).toEqual([data])
})

it.each([
  ['a forecast after its last hour', FORECAST_KEY, FORECAST, 101],
  ['the outlook of a past day', [...DAY_OUTLOOK_KEY, '2027-06-01'], DAY_OUTLOOK, 72],
  ['the planner’s dates after the last one', [...DAY_OUTLOOK_KEY, null], DAY_OUTLOOK, 200]
])('leaves out %s', (_name, queryKey, data, elapsedHourCount) => {
  expect(listPersistedData(queryKey, data, elapsedHourCount)).toEqual([])
})

it('keeps the fishing guide without its expired outlook', () => {
  expect(listPersistedData(FISHING_KEY, FISHING, 1000)).toEqual([{ ...FISHING, outlook: null }])
})
