import { isActionFailed } from '@domain/entities/PendingAction'
import fc from 'fast-check'
import { createQueueSimulation, type RequestPlan, type Step } from './createQueueSimulation'

const RUN_PARAMETERS = { numRuns: 300, seed: 20_270_109 }

const userStep = fc.record({
  photoChange: fc.constantFrom('keep', 'replace', 'remove'),
  recordId: fc.constantFrom('a1', 'b1', 'c1'),
  type: fc.constantFrom('save', 'save', 'save', 'save', 'save', 'delete')
})

const requestPlan = fc.record({
  concurrentStep: fc.option(userStep, { freq: 2 }),
  outcome: fc.constantFrom<RequestPlan['outcome']>(
    'success',
    'success',
    'responseLost',
    'responseLost',
    'appKilled',
    401,
    422,
    429,
    503
  )
})

const steps = fc.array(
  fc.oneof(
    { arbitrary: userStep, weight: 4 },
    {
      arbitrary: fc.record({ requestPlans: fc.array(requestPlan), type: fc.constant('process') }),
      weight: 3
    },
    { arbitrary: fc.constant<Step>({ type: 'restart' }), weight: 1 }
  ),
  { maxLength: 25, size: 'max' }
)

describe('the upload queue under random failures, restarts, edits and deletes', () => {
  it('applies every change, or shows its record as not uploaded', async () => {
    const property = fc.asyncProperty(steps, async generatedSteps => {
      const simulation = createQueueSimulation()

      await simulation.runSteps(generatedSteps)

      const failedIds = simulation
        .listActions()
        .filter(isActionFailed)
        .map(action => action.recordId)
      expect(failedIds).toEqual(expect.arrayContaining(simulation.listDivergentIds()))
    })

    await fc.assert(property, RUN_PARAMETERS)
  })

  it('ends empty, with the server in the saved state, once the user retries what failed', async () => {
    const property = fc.asyncProperty(steps, async generatedSteps => {
      const simulation = createQueueSimulation()
      await simulation.runSteps(generatedSteps)

      await simulation.retryFailedActions()

      expect({ actions: simulation.listActions(), divergentIds: simulation.listDivergentIds() }).toEqual({
        actions: [],
        divergentIds: []
      })
    })

    await fc.assert(property, RUN_PARAMETERS)
  })
})
