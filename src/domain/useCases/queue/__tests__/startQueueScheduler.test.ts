import { NetworkError } from '@domain/entities/RequestError'
import { buildCreateRequest, buildPendingAction, buildUser, USER_ID } from '../../../__tests__/builders'
import { buildQueueDependencies } from '../../../__tests__/fakes'
import { startQueueScheduler } from '../startQueueScheduler'

const exhaustedAction = buildPendingAction(buildCreateRequest(), {
  attempts: 10,
  error: { kind: 'transient', message: 'No signal' }
})

function startScheduler(options: Parameters<typeof buildQueueDependencies>[0]) {
  const dependencies = { ...buildQueueDependencies(options), now: () => new Date() }

  return { ...dependencies, scheduler: startQueueScheduler(dependencies) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('startQueueScheduler', () => {
  it('sends an action as soon as it is queued', async () => {
    const { pendingActionRepository, sendAction } = startScheduler({})

    pendingActionRepository.saveActions(USER_ID, [buildPendingAction()])
    await jest.advanceTimersByTimeAsync(0)

    expect(sendAction).toHaveBeenCalledTimes(1)
  })

  it('stops after ten attempts', async () => {
    const { sendAction } = startScheduler({ actions: [buildPendingAction()] })
    sendAction.mockRejectedValue(new NetworkError())

    await jest.runAllTimersAsync()

    expect(sendAction).toHaveBeenCalledTimes(10)
  })

  it('gives an exhausted action a new round at start', async () => {
    const { listActions } = startScheduler({ actions: [exhaustedAction] })

    await jest.advanceTimersByTimeAsync(0)

    expect(listActions()).toEqual([])
  })

  it('gives an exhausted action a new round on reconnect', async () => {
    const { connectivity, listActions } = startScheduler({ actions: [exhaustedAction], isOnline: false })

    connectivity.setOnline(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(listActions()).toEqual([])
  })

  it('resets all exhausted actions in one write', () => {
    const dependencies = buildQueueDependencies({ actions: [exhaustedAction, { ...exhaustedAction, id: 'other' }] })
    const onWrite = jest.fn()
    dependencies.pendingActionRepository.subscribe(onWrite)

    startQueueScheduler(dependencies).stop()

    expect(onWrite).toHaveBeenCalledTimes(1)
  })

  it('reports a failure to store the new round instead of throwing it', () => {
    const dependencies = buildQueueDependencies({ actions: [exhaustedAction] })
    jest.spyOn(dependencies.pendingActionRepository, 'saveActions').mockImplementation(() => {
      throw new Error('Disk full')
    })

    startQueueScheduler(dependencies).stop()

    expect(dependencies.errorReporter.captureError).toHaveBeenCalledWith(new Error('Disk full'))
  })

  it('leaves a rejected action for the user', async () => {
    const action = buildPendingAction(buildCreateRequest(), { error: { kind: 'rejected', message: 'Refused' } })
    const { sendAction } = startScheduler({ actions: [action] })

    await jest.runAllTimersAsync()

    expect(sendAction).not.toHaveBeenCalled()
  })

  it('resumes when the same user signs in again', async () => {
    const { listActions, sessionRepository } = startScheduler({ actions: [buildPendingAction()] })
    await sessionRepository.expireSession()

    sessionRepository.saveSession({ token: 'token-2', user: buildUser() })
    await jest.advanceTimersByTimeAsync(0)

    expect(listActions()).toEqual([])
  })

  it('does not send an action again while its request is in flight', async () => {
    const { scheduler, sendAction } = startScheduler({ actions: [buildPendingAction()] })
    sendAction.mockReturnValue(new Promise(() => {}))
    await jest.advanceTimersByTimeAsync(0)

    scheduler.startNewRound()
    await jest.runAllTimersAsync()

    expect(sendAction).toHaveBeenCalledTimes(1)
  })

  it('sends nothing after it is stopped', async () => {
    const { scheduler, sendAction } = startScheduler({ actions: [buildPendingAction()] })

    scheduler.stop()
    await jest.runAllTimersAsync()

    expect(sendAction).not.toHaveBeenCalled()
  })
})
