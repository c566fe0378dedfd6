import { createSpeechQueue } from '../createSpeechQueue'

const library = jest.requireMock('expo-speech')

function enqueueMessages(...messages: string[]) {
  const onFailureChange = jest.fn()
  const queue = createSpeechQueue({ captureError: jest.fn() }, onFailureChange)
  messages.forEach(queue.enqueueMessage)

  return { onFailureChange, queue }
}

function emitEvent(utteranceIndex: number, callbackName: 'onStart' | 'onDone' | 'onStopped'): void {
  library.speak.mock.calls[utteranceIndex][1][callbackName]()
}

beforeEach(() => {
  jest.useFakeTimers()
  library.speak.mockClear()
})

afterEach(() => jest.useRealTimers())

it('fails when an utterance does not start within 4 s', () => {
  const { onFailureChange } = enqueueMessages('first')

  jest.advanceTimersByTime(4000)

  expect(onFailureChange).toHaveBeenLastCalledWith(true)
})

it('recovers when the utterance starts late', () => {
  const { onFailureChange } = enqueueMessages('first')
  jest.advanceTimersByTime(5000)

  emitEvent(0, 'onStart')

  expect(onFailureChange).toHaveBeenLastCalledWith(false)
})

it('does not fail while an utterance waits behind another', () => {
  const { onFailureChange } = enqueueMessages('first', 'second')
  emitEvent(0, 'onStart')

  jest.advanceTimersByTime(6000)

  expect(onFailureChange).not.toHaveBeenCalledWith(true)
})

it('fails when an utterance never ends', () => {
  const { onFailureChange } = enqueueMessages('first')
  emitEvent(0, 'onStart')

  jest.advanceTimersByTime(12_000)

  expect(onFailureChange).toHaveBeenLastCalledWith(true)
})

it('does not fail after the last utterance has ended', () => {
  const { onFailureChange } = enqueueMessages('first')
  emitEvent(0, 'onStart')
  emitEvent(0, 'onDone')

  jest.runAllTimers()

  expect(onFailureChange).not.toHaveBeenCalledWith(true)
})

it('does not fail for an utterance that was cleared', () => {
  const { onFailureChange, queue } = enqueueMessages('first')
  queue.clearQueue()

  jest.runAllTimers()

  expect(onFailureChange).not.toHaveBeenCalled()
})

it('keeps timing an utterance when a cleared one reports its stop', () => {
  const { onFailureChange, queue } = enqueueMessages('first')
  queue.clearQueue()
  queue.enqueueMessage('second')
  emitEvent(0, 'onStopped')

  jest.advanceTimersByTime(4000)

  expect(onFailureChange).toHaveBeenLastCalledWith(true)
})
