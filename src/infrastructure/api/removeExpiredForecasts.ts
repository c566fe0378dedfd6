import { PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { listSelectableDates, type DayOutlook } from '@domain/entities/DayPlan'
import type { LakeFishing } from '@domain/entities/Fishing'
import { getRemainingForecast, listRemainingHours, type Forecast } from '@domain/entities/Forecast'
import type { DehydratedState } from '@tanstack/react-query'

type DehydratedQuery = DehydratedState['queries'][number]

type DataByQueryName = { dayOutlook: DayOutlook; fishing: LakeFishing; forecast: Forecast }

/** Leaves out the forecasts and outlooks whose last hour has passed. They are most of the persisted cache's size. */
export function removeExpiredForecasts(queries: DehydratedQuery[], now: Date): DehydratedQuery[] {
  return queries.filter(query => !isExpired(query, now)).map(query => removeExpiredFishingOutlook(query, now))
}

function isExpired(query: DehydratedQuery, now: Date): boolean {
  if (isLakeQuery(query, 'forecast')) {
    return getRemainingForecast(query.state.data, now, true) === null
  }
  if (isLakeQuery(query, 'dayOutlook')) {
    const outlook = query.state.data
    // The query without a date also lists the planner's dates, through which the later days are reached.
    const hasDate = query.queryKey.at(-1) !== null

    return (hasDate ? listRemainingHours(outlook.hours, now) : listSelectableDates(outlook, now)).length === 0
  }

  return false
}

/** The guide in the same response does not expire. */
function removeExpiredFishingOutlook(query: DehydratedQuery, now: Date): DehydratedQuery {
  if (!isLakeQuery(query, 'fishing')) {
    return query
  }

  const fishing = query.state.data
  const hasRemainingHours = listRemainingHours(fishing.outlook?.hours ?? [], now).length > 0

  return hasRemainingHours ? query : { ...query, state: { ...query.state, data: { ...fishing, outlook: null } } }
}

function isLakeQuery<Name extends keyof DataByQueryName>(
  query: DehydratedQuery,
  name: Name
): query is DehydratedQuery & { state: { data: DataByQueryName[Name] } } {
  const [scope, , queryName] = query.queryKey.slice(query.queryKey[0] === PRIVATE_QUERY_KEY[0] ? 1 : 0)

  return scope === 'lake' && queryName === name
}
