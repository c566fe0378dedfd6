import { buildCreateRequest, buildPendingAction } from '../../../__tests__/builders'
import { buildQueueDependencies } from '../../../__tests__/fakes'
import { discardAction } from '../discardAction'

const photoAction = buildPendingAction({ kind: 'uploadHazardPhoto', payload: { photoPath: 'a.jpg' }, recordId: 'a1' })

describe('discardAction', () => {
  it('cancels every action of a record that was never sent', () => {
    const dependencies = buildQueueDependencies({ actions: [buildPendingAction(), photoAction] })

    discardAction(dependencies, buildPendingAction())

    expect(dependencies.listActions()).toEqual([])
  })

  it('queues a delete for a record that may have reached the server', () => {
    const sentAction = buildPendingAction(buildCreateRequest(), { wasSent: true })
    const dependencies = buildQueueDependencies({ actions: [sentAction, photoAction] })

    discardAction(dependencies, sentAction)

    expect(dependencies.listActions()).toMatchObject([{ kind: 'deleteHazard', recordId: 'a1' }])
  })

  it('keeps the report when only its photo is discarded', () => {
    const dependencies = buildQueueDependencies({ actions: [buildPendingAction(), photoAction] })

    discardAction(dependencies, photoAction)

    expect(dependencies.listActions()).toEqual([buildPendingAction()])
  })
})
