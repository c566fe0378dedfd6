import { buildHazard, NOW, offsetPosition } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import { convertToRadians, type Position } from '@domain/entities/Position'
import times from 'lodash/times'
import { createRandom } from '../../../../benchmarks/generateHazards'
import { updateTrack, type Track } from '../Track'

const MPS_PER_MPH = 0.44704
const RUN_SECONDS = 300
const HAZARD_FREE_SECONDS = 30
const AREA_HALF_WIDTH_METERS = 500
const HAZARDS_PER_SQUARE_METER = 20 / 1_000_000
const POSITION_DEVIATION_METERS = 5
const COURSE_DEVIATION_DEGREES = 3
const ON_TRACK_METERS = 15

type RunResult = {
  /** For each hazard within 15 m of the track, how long before the boat reached it it was announced; 0 for never. */
  leadTimesSeconds: number[]
  /** For each announcement, the distance at which the boat passed the hazard whose distance was spoken. */
  passDistancesMeters: number[]
}

/** Runs a boat along a straight track on a random course, with one noisy fix a second. */
export function simulateRun(speedMph: number, seed: number): RunResult {
  const getRandom = createRandom(seed)
  const getNoise = (deviation: number): number =>
    deviation * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom())
  const speedMps = speedMph * MPS_PER_MPH
  const areaLengthMeters = (RUN_SECONDS - HAZARD_FREE_SECONDS) * speedMps
  const sites = times(Math.round(areaLengthMeters * 2 * AREA_HALF_WIDTH_METERS * HAZARDS_PER_SQUARE_METER), () => ({
    acrossMeters: (2 * getRandom() - 1) * AREA_HALF_WIDTH_METERS,
    alongMeters: HAZARD_FREE_SECONDS * speedMps + getRandom() * areaLengthMeters
  }))
  const courseDegrees = getRandom() * 360
  const hazardIndex = createHazardIndex(
    sites.map((site, index) => buildHazard({ ...getPosition(courseDegrees, site), id: String(index) }))
  )

  const firstAnnouncementSeconds = new Map<string, number>()
  const passDistancesMeters: number[] = []
  let track: Track | null = null
  for (let second = 0; second <= RUN_SECONDS; second++) {
    const fix = buildFix({
      courseDegrees: (courseDegrees + getNoise(COURSE_DEVIATION_DEGREES) + 360) % 360,
      position: getPosition(courseDegrees, {
        acrossMeters: getNoise(POSITION_DEVIATION_METERS),
        alongMeters: second * speedMps + getNoise(POSITION_DEVIATION_METERS)
      }),
      speedMps,
      timestampMs: NOW.getTime() + second * 1000
    })
    track = updateTrack(track, fix, hazardIndex)
    if (track.announcement) {
      const { hazards, nearestHazard } = track.announcement.warning
      hazards.forEach(({ id }) => firstAnnouncementSeconds.set(id, firstAnnouncementSeconds.get(id) ?? second))
      passDistancesMeters.push(Math.abs(sites[Number(nearestHazard.id)]?.acrossMeters ?? Infinity))
    }
  }

  const leadTimesSeconds = sites.flatMap(({ acrossMeters, alongMeters }, index) => {
    const arrivalSeconds = alongMeters / speedMps
    const leadTimeSeconds = arrivalSeconds - (firstAnnouncementSeconds.get(String(index)) ?? arrivalSeconds)

    return Math.abs(acrossMeters) <= ON_TRACK_METERS ? [leadTimeSeconds] : []
  })

  return { leadTimesSeconds, passDistancesMeters }
}

function getPosition(
  courseDegrees: number,
  { acrossMeters, alongMeters }: { acrossMeters: number; alongMeters: number }
): Position {
  const course = convertToRadians(courseDegrees)

  return offsetPosition({
    eastMeters: alongMeters * Math.sin(course) + acrossMeters * Math.cos(course),
    northMeters: alongMeters * Math.cos(course) - acrossMeters * Math.sin(course)
  })
}
