import { subscribeToLakeRevisions } from '../subscribeToLakeRevisions'

function createSubscription() {
  const createWebSocket = jest.fn().mockImplementation(() => ({ close: jest.fn() }))
  const onRevision = jest.fn()
  const unsubscribe = subscribeToLakeRevisions({ apiUrl: 'https://api.test', createWebSocket }, 'lake-1', onRevision)

  return { createWebSocket, onRevision, socket: createWebSocket.mock.results[0]?.value, unsubscribe }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('subscribeToLakeRevisions', () => {
  it('opens a secure socket for a secure API', () => {
    expect(createSubscription().createWebSocket).toHaveBeenCalledWith('wss://api.test/v1/lakes/lake-1/events')
  })

  it('passes on each revision', () => {
    const { onRevision, socket } = createSubscription()

    socket.onmessage({ data: '{"revision":7}' })

    expect(onRevision).toHaveBeenCalledWith(7)
  })

  it.each(['{"kind":"heartbeat"}', '{"revi'])('skips the message %s', data => {
    const { onRevision, socket } = createSubscription()

    socket.onmessage({ data })

    expect(onRevision).not.toHaveBeenCalled()
  })

  it('reconnects after the socket closes', () => {
    const { createWebSocket, socket } = createSubscription()

    socket.onclose()
    jest.advanceTimersByTime(1000)

    expect(createWebSocket).toHaveBeenCalledTimes(2)
  })

  it('does not reconnect after unsubscribing', () => {
    const { createWebSocket, socket, unsubscribe } = createSubscription()

    socket.onclose()
    unsubscribe()
    jest.runAllTimers()

    expect(createWebSocket).toHaveBeenCalledTimes(1)
  })
})
