import { getDestination, type Position } from '@domain/entities/Position'
import { screen } from '@testing-library/react-native'
import { LOON_POND_POSITION } from '../../../dev/demoPositions'
import type { DeviceOptions } from '../../support/seedDeviceStorage'
import { pressButton } from './actions'
import { createTestContext, type TestContext } from './createTestContext'

/** A position on the eastbound course to `LOON_POND_POSITION`. */
export function getApproachPosition(distanceMeters: number): Position {
  return getDestination(LOON_POND_POSITION, distanceMeters, 270)
}

/** Opens Underway from the map, at 5 m/s and 200 m from `LOON_POND_POSITION`, which is out of warning range. */
export async function startTrip(options: DeviceOptions = {}): Promise<TestContext> {
  const testContext = await createTestContext({
    courseDegrees: 90,
    position: getApproachPosition(200),
    speedMps: 5,
    ...options
  })
  await pressButton('Underway')
  await screen.findByText('Keep a lookout')

  return testContext
}

export async function endTrip(): Promise<void> {
  await pressButton('Leave Underway')
  await pressButton('End trip')
}
