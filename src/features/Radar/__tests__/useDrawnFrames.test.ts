import { NOW } from '@domain/__tests__/builders'
import { act, renderHook } from '@testing-library/react-native'
import { useDrawnFrames } from '../useDrawnFrames'

const FRAMES = ['1', '2', '3'].map(id => ({ id, tileUrlTemplate: `/${id}/{z}/{x}/{y}.png`, time: NOW.toISOString() }))

type Selection = { isLoaded: boolean; selectedId: string | undefined }

function renderWithFirstFrameLoaded() {
  const { rerender, result } = renderHook(
    ({ isLoaded, selectedId }: Selection) => useDrawnFrames(FRAMES, selectedId, isLoaded),
    { initialProps: { isLoaded: false, selectedId: undefined } }
  )

  function selectFrame(selection: Selection): void {
    rerender(selection)
    act(() => jest.runAllTimers())
  }
  selectFrame({ isLoaded: true, selectedId: '1' })

  return { listDrawnIds: () => result.current.map(({ id }) => id), selectFrame }
}

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

it('keeps the last loaded frame while the selected one loads', () => {
  const { listDrawnIds, selectFrame } = renderWithFirstFrameLoaded()

  selectFrame({ isLoaded: false, selectedId: '2' })
  selectFrame({ isLoaded: false, selectedId: '3' })

  expect(listDrawnIds()).toEqual(['1', '3'])
})

it('drops the previous frame once the selected one has loaded', () => {
  const { listDrawnIds, selectFrame } = renderWithFirstFrameLoaded()

  selectFrame({ isLoaded: true, selectedId: '2' })

  expect(listDrawnIds()).toEqual(['2'])
})

it('keeps no frame from before the radar was off', () => {
  const { listDrawnIds, selectFrame } = renderWithFirstFrameLoaded()

  selectFrame({ isLoaded: false, selectedId: undefined })
  selectFrame({ isLoaded: false, selectedId: '3' })

  expect(listDrawnIds()).toEqual(['3'])
})
