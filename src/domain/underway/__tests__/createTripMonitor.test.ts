import { buildFix } from '@domain/__tests__/locationBuilders'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import type { LocationFix } from '@domain/entities/LocationFix'
import { createStore } from 'zustand'
import { createTripMonitor, type TripEvent, type TripState } from '../createTripMonitor'
import { buildHazardAt } from './trackBuilders'

function startTrip() {
  const fixStore = createStore(() => buildFix())
  const listeners = { onChange: jest.fn<void, [TripState]>(), onEvent: jest.fn<void, [TripEvent]>() }
  const monitor = createTripMonitor({
    getHazardIndex: () => createHazardIndex([buildHazardAt(150)]),
    listMarks: () => [],
    now: () => new Date(),
    subscribeToFixes: fixStore.subscribe
  })

  return {
    emitFix: (overrides: Partial<LocationFix> = {}) =>
      fixStore.setState(buildFix({ timestampMs: Date.now(), ...overrides })),
    getState: () => listeners.onChange.mock.lastCall?.[0],
    listEventKinds: () => listeners.onEvent.mock.calls.map(([event]) => event.kind),
    pauseTrip: monitor.startMonitoring(listeners),
    resumeTrip: () => monitor.startMonitoring(listeners)
  }
}

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

it('keeps the warning for less than 5 s without a fix', () => {
  const { emitFix, getState } = startTrip()
  emitFix()

  jest.advanceTimersByTime(4999)

  expect(getState()?.track?.warning?.hazards).toHaveLength(1)
})

it('clears the warning and speed after 5 s without a fix', () => {
  const { emitFix, getState } = startTrip()
  emitFix()

  jest.advanceTimersByTime(5000)

  expect(getState()).toMatchObject({ isSignalLost: true, track: null })
})

it('announces a lost signal once', () => {
  const { emitFix, listEventKinds } = startTrip()
  emitFix()

  jest.advanceTimersByTime(60_000)

  expect(listEventKinds()).toEqual(['signalAcquired', 'warning', 'signalLost'])
})

it('announces a restored signal without repeating the warning', () => {
  const { emitFix, listEventKinds } = startTrip()
  emitFix()
  jest.advanceTimersByTime(6000)

  emitFix()

  expect(listEventKinds()).toEqual(['signalAcquired', 'warning', 'signalLost', 'signalAcquired'])
})

it('does not take a cached fix for a signal', () => {
  const { emitFix, listEventKinds } = startTrip()

  emitFix({ timestampMs: Date.now() - 60_000 })
  jest.advanceTimersByTime(5000)

  expect(listEventKinds()).toEqual(['signalLost'])
})

it('does not use a cached fix that is 8 s old', () => {
  const { emitFix, listEventKinds } = startTrip()

  emitFix({ timestampMs: Date.now() - 8000 })

  expect(listEventKinds()).toEqual([])
})

it('does not use cached fixes that arrive together', () => {
  const { emitFix, listEventKinds } = startTrip()

  emitFix({ timestampMs: Date.now() - 8000 })
  emitFix({ timestampMs: Date.now() - 7800 })

  expect(listEventKinds()).toEqual([])
})

it('does not use a fix that is older than the last one', () => {
  const { emitFix, getState } = startTrip()
  emitFix()

  emitFix({ timestampMs: Date.now() - 1000 })

  expect(getState()?.track?.fix.timestampMs).toBe(Date.now())
})

it.each([4000, -4000, 60_000])('warns on the second fix with a clock offset of %d ms', clockOffsetMs => {
  const { emitFix, listEventKinds } = startTrip()
  emitFix({ timestampMs: Date.now() - clockOffsetMs })
  jest.advanceTimersByTime(1000)

  emitFix({ timestampMs: Date.now() - clockOffsetMs })

  expect(listEventKinds()).toEqual(['signalAcquired', 'warning'])
})

it('follows fixes again after their timestamps step back', () => {
  const { emitFix, getState } = startTrip()
  emitFix()
  emitFix({ timestampMs: Date.now() - 60_000 })
  jest.advanceTimersByTime(1000)

  emitFix({ timestampMs: Date.now() - 60_000 })

  expect(getState()?.track?.fix.timestampMs).toBe(Date.now() - 60_000)
})

it('does not take a repeated fix for a signal', () => {
  const { emitFix, getState } = startTrip()
  const timestampMs = Date.now()
  emitFix({ timestampMs })
  jest.advanceTimersByTime(3000)

  emitFix({ timestampMs })
  jest.advanceTimersByTime(2000)

  expect(getState()?.isSignalLost).toBe(true)
})

it('clears the warning on a pause', () => {
  const { emitFix, getState, pauseTrip } = startTrip()
  emitFix()

  pauseTrip()

  expect(getState()?.track).toBeNull()
})

it('announces nothing during a pause', () => {
  const { emitFix, listEventKinds, pauseTrip } = startTrip()
  pauseTrip()

  emitFix()
  jest.advanceTimersByTime(60_000)

  expect(listEventKinds()).toEqual([])
})

it('does not repeat a warning after a short pause', () => {
  const { emitFix, listEventKinds, pauseTrip, resumeTrip } = startTrip()
  emitFix()
  pauseTrip()
  jest.advanceTimersByTime(4000)

  resumeTrip()
  emitFix()

  expect(listEventKinds()).toEqual(['signalAcquired', 'warning', 'signalAcquired'])
})
