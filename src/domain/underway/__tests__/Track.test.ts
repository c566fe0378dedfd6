import { offsetPosition } from '@domain/__tests__/builders'
import type { LocalHazard } from '@domain/entities/Hazard'
import times from 'lodash/times'
import { buildHazardAt, buildNorthboundFixes, listAnnouncements, listTracks } from './trackBuilders'

const NORTHBOUND = { courseDegrees: 0 }
const EASTBOUND = { courseDegrees: 90 }
// Keeps a hazard up to 150 m north in the zone.
const VEERING = { courseDegrees: 16 }
const STOPPED = { courseDegrees: null, speedMps: 0 }
const STUMP_FIELD = times(12, index =>
  buildHazardAt(300 + 40 * Math.floor(index / 3), 40 * (index % 3), { type: 'stump' })
)

describe('warning zone', () => {
  it.each([
    ['20 s ahead', buildHazardAt(200), {}],
    ['100 m ahead of a slow boat', buildHazardAt(100), { speedMps: 2 }],
    ['20 m beside the course', buildHazardAt(50, -20), {}],
    ['55 m beside the course with a GPS error of 40 m', buildHazardAt(50, 55), { accuracyMeters: 40 }],
    ['55 m beside the course with an unknown GPS error', buildHazardAt(50, 55), { accuracyMeters: null }],
    ['on an eastbound course', buildHazardAt(0, 150), EASTBOUND],
    ['90 m behind a drifting boat', buildHazardAt(-90), { speedMps: 0.5 }],
    ['90 m behind when the speed is unknown', buildHazardAt(-90), { speedMps: null }],
    ['20 s behind when the course is unknown', buildHazardAt(-200), { courseDegrees: null }]
  ])('warns of a hazard %s', (_description, hazard, fix) => {
    expect(listAnnouncements([hazard], [fix])).toHaveLength(1)
  })

  it.each([
    ['22 s ahead', buildHazardAt(220), {}],
    ['behind the boat', buildHazardAt(-20), {}],
    ['55 m beside the course', buildHazardAt(50, 55), {}],
    ['150 m beside the course with a GPS error of 3 km', buildHazardAt(50, 150), { accuracyMeters: 3000 }],
    ['120 m from a stopped boat', buildHazardAt(120), STOPPED]
  ])('does not warn of a hazard %s', (_description, hazard, fix) => {
    expect(listTracks([hazard], [fix])).toMatchObject([{ announcement: null, warning: null }])
  })
})

describe('fixes without speed or course', () => {
  const UNKNOWN_MOTION = { accuracyMeters: 20, courseDegrees: null, speedMps: null }

  it('look 20 s ahead at the speed that their positions imply', () => {
    const fixes = times(6, second => ({ ...UNKNOWN_MOTION, position: offsetPosition({ northMeters: 30 * second }) }))

    expect(listTracks([], fixes).at(-1)?.zone.rangeMeters).toBeCloseTo(620, 0)
  })

  it('keep the last measured speed at first', () => {
    const fixes = [{ accuracyMeters: 20, speedMps: 30 }, UNKNOWN_MOTION]

    expect(listTracks([], fixes).at(-1)?.zone.rangeMeters).toBe(620)
  })

  it('return to the minimum range when the position stays the same', () => {
    const fixes = [{ speedMps: 30 }, ...times(5, () => UNKNOWN_MOTION)]

    expect(listTracks([], fixes).at(-1)?.zone.rangeMeters).toBe(120)
  })

  it('limit the range after a jump in position', () => {
    const fixes = [UNKNOWN_MOTION, { ...UNKNOWN_MOTION, position: offsetPosition({ northMeters: 3000 }) }]

    expect(listTracks([], fixes).at(-1)?.zone.rangeMeters).toBe(820)
  })
})

describe('hazard state', () => {
  it.each<Partial<LocalHazard>>([{ uploadState: 'pending' }, { uploadState: 'failed' }, { depthFt: 150 }])(
    'warns of a hazard with %p',
    overrides => {
      expect(listAnnouncements([buildHazardAt(100, 0, overrides)], [NORTHBOUND])).toHaveLength(1)
    }
  )

  it('does not warn of a gone hazard', () => {
    expect(listAnnouncements([buildHazardAt(100, 0, { status: 'gone' })], [NORTHBOUND])).toEqual([])
  })
})

describe('current warning', () => {
  it('gives the distance and time to the nearest hazard', () => {
    const [track] = listTracks([buildHazardAt(190), buildHazardAt(120)], [NORTHBOUND])

    expect(track?.warning).toMatchObject({ distanceMeters: expect.closeTo(120), secondsAhead: expect.closeTo(12) })
  })

  it('gives no time without a course', () => {
    expect(listTracks([buildHazardAt(60)], [STOPPED])).toMatchObject([{ warning: { secondsAhead: null } }])
  })

  it('stays while course noise moves the hazard just out of the corridor', () => {
    const tracks = listTracks([buildHazardAt(190, 30)], [NORTHBOUND, { courseDegrees: 354 }, { courseDegrees: 354 }])

    expect(tracks.map(track => track.warning !== null)).toEqual([true, true, true])
  })

  it('ends on the first fix after the boat turns away', () => {
    expect(listTracks([buildHazardAt(150)], [NORTHBOUND, EASTBOUND]).at(-1)?.warning).toBeNull()
  })

  it('ends once the hazard is behind', () => {
    expect(listTracks([buildHazardAt(100)], buildNorthboundFixes(13)).at(-1)?.warning).toBeNull()
  })

  it('counts the part of a group that is still ahead', () => {
    expect(listTracks(STUMP_FIELD, buildNorthboundFixes(37)).at(-1)?.warning?.hazards).toHaveLength(6)
  })
})

describe('announcements', () => {
  it('announces a hazard once in an approach', () => {
    expect(listAnnouncements([buildHazardAt(300)], buildNorthboundFixes(60))).toHaveLength(1)
  })

  it('announces a stump field once, with all its stumps', () => {
    const announcements = listAnnouncements(STUMP_FIELD, buildNorthboundFixes(60))

    expect(announcements.map(({ warning }) => warning.hazards.length)).toEqual([12])
  })

  it('ends a group 300 m past the zone', () => {
    const hazards = times(20, index => buildHazardAt(100 + 40 * index))

    expect(listAnnouncements(hazards, [NORTHBOUND])[0]?.warning.hazards.at(-1)?.id).toBe('500:0')
  })

  it('leaves a gone hazard out of a group', () => {
    const hazards = [buildHazardAt(100), buildHazardAt(100, 40, { status: 'gone' })]

    expect(listAnnouncements(hazards, [NORTHBOUND])[0]?.warning.hazards).toHaveLength(1)
  })

  it('announces a member beside the course when the boat turns toward it', () => {
    const hazards = [0, 40, 80, 120].map(eastMeters => buildHazardAt(120, eastMeters))

    const announcements = listAnnouncements(hazards, [...times(3, () => NORTHBOUND), { courseDegrees: 45 }])

    expect(announcements.map(({ warning }) => warning.nearestHazard.id)).toEqual(['120:0', '120:80'])
  })

  it('announces a member just outside the corridor when the boat turns toward it', () => {
    const fixes = [...times(3, () => NORTHBOUND), { courseDegrees: 22 }]

    expect(listAnnouncements([buildHazardAt(100), buildHazardAt(100, 40)], fixes)).toHaveLength(2)
  })

  it('announces a member beside the course when the boat moves into line with it', () => {
    const hazards = [0, 45, 90].map(eastMeters => buildHazardAt(150, eastMeters))
    const fixes = [...times(3, () => NORTHBOUND), { position: offsetPosition({ eastMeters: 90 }) }]

    expect(listAnnouncements(hazards, fixes)).toHaveLength(2)
  })

  it('does not announce a member that course noise moves into the corridor', () => {
    const fixes = [...times(3, () => NORTHBOUND), ...times(3, () => ({ courseDegrees: 6 }))]

    expect(listAnnouncements([buildHazardAt(190), buildHazardAt(190, 40)], fixes)).toHaveLength(1)
  })

  it('announces hazards 100 m apart separately', () => {
    expect(listAnnouncements([buildHazardAt(300), buildHazardAt(400)], buildNorthboundFixes(60))).toHaveLength(2)
  })

  it('does not repeat after a short swerve', () => {
    const fixes = [NORTHBOUND, ...times(10, () => EASTBOUND), NORTHBOUND]

    expect(listAnnouncements([buildHazardAt(150)], fixes)).toHaveLength(1)
  })

  it('does not repeat while the boat lies beside the hazard', () => {
    expect(listAnnouncements([buildHazardAt(60)], [NORTHBOUND, ...times(120, () => STOPPED)])).toHaveLength(1)
  })

  it('announces the hazard again on a new approach', () => {
    const fixes = [NORTHBOUND, ...times(15, () => EASTBOUND), NORTHBOUND]

    expect(listAnnouncements([buildHazardAt(150)], fixes)).toHaveLength(2)
  })

  it('announces a nearby hazard again when the boat sets off toward it', () => {
    const announcements = listAnnouncements([buildHazardAt(80)], [...times(60, () => STOPPED), NORTHBOUND])

    expect(announcements.map(({ warning }) => warning.secondsAhead)).toEqual([null, expect.closeTo(8)])
  })

  it('defers a warning until the previous one has been spoken', () => {
    const tracks = listTracks([buildHazardAt(120), buildHazardAt(180, 60)], [NORTHBOUND, ...times(3, () => VEERING)])

    expect(tracks.map(track => track.announcement?.isUrgent)).toEqual([false, undefined, undefined, false])
  })

  it('interrupts for a nearer hazard within 10 s', () => {
    const tracks = listTracks([buildHazardAt(150), buildHazardAt(70, 40)], [NORTHBOUND, VEERING])

    expect(tracks.at(-1)?.announcement?.isUrgent).toBe(true)
  })

  it('repeats an interrupted warning after the urgent one', () => {
    const fixes = [NORTHBOUND, ...times(10, () => VEERING)]

    const announcements = listAnnouncements([buildHazardAt(150), buildHazardAt(70, 40)], fixes)

    expect(announcements.map(({ warning }) => warning.nearestHazard.id)).toEqual(['150:0', '70:40', '150:0'])
  })

  it('does not repeat an interrupted warning whose hazard has left the zone', () => {
    const fixes = [NORTHBOUND, ...times(10, () => EASTBOUND)]

    expect(listAnnouncements([buildHazardAt(150), buildHazardAt(0, 80)], fixes)).toHaveLength(2)
  })

  it('does not interrupt the warning of a nearer hazard', () => {
    const tracks = listTracks([buildHazardAt(30), buildHazardAt(80, 40)], [NORTHBOUND, VEERING])

    expect(tracks.at(-1)).toMatchObject({ announcement: null, warning: { hazards: [{}, {}] } })
  })

  it.each([80, 150])('interrupts the warning of an avoided hazard for one %d m ahead', distanceMeters => {
    const tracks = listTracks([buildHazardAt(60), buildHazardAt(0, distanceMeters)], [NORTHBOUND, EASTBOUND])

    expect(tracks.at(-1)?.announcement?.isUrgent).toBe(true)
  })
})

it('keeps the last heading when the boat stops', () => {
  expect(listTracks([], [EASTBOUND, STOPPED]).at(-1)?.headingDegrees).toBe(90)
})
