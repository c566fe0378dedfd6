import { buildHazardFields, buildUser, NOW, USER_ID } from '@domain/__tests__/builders'
import { createFakeConnectivity } from '@domain/__tests__/fakes'
import { getHazardPhoto } from '@domain/entities/Hazard'
import { createHazardEditDraft } from '@domain/entities/HazardDraft'
import { isActionFailed } from '@domain/entities/PendingAction'
import type { Photo } from '@domain/entities/Photo'
import { editHazard } from '@domain/useCases/hazards/editHazard'
import { reportHazard } from '@domain/useCases/hazards/reportHazard'
import { enqueueDeletion } from '@domain/useCases/queue/enqueueDeletion'
import { processPendingActions } from '@domain/useCases/queue/processPendingActions'
import { retryAction } from '@domain/useCases/queue/retryActions'
import { createAppDependencies } from '@infrastructure/di/createAppDependencies'
import uniqueId from 'lodash/uniqueId'
import assert from 'node:assert'
import { createKeyValuePackStorage } from '../../../../dev/fakes/createKeyValuePackStorage'
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage'
import { createPlaintextTokenStorage } from '../../../../dev/fakes/createPlaintextTokenStorage'
import {
  createPushSimulationStore,
  createSimulatedPushNotifications
} from '../../../../dev/fakes/createSimulatedPushNotifications'
import { createFakeHazardServer } from './createFakeHazardServer'

type UserStep = { photoChange: 'keep' | 'replace' | 'remove'; recordId: string; type: 'save' | 'delete' }

/** `concurrentStep` happens while the request is in flight. A number is a status that the server refuses with. */
export type RequestPlan = {
  concurrentStep: UserStep | null
  outcome: 'success' | 'responseLost' | 'appKilled' | number
}

export type Step = UserStep | { requestPlans: RequestPlan[]; type: 'process' } | { type: 'restart' }

const HOUR_MS = 3_600_000

const UNUSED_SERVICES = {
  appVersion: '1.0.0',
  clearFileCaches: jest.fn(),
  createBilling: jest.fn(),
  createWebSocket: jest.fn(),
  DateTimePicker: jest.fn(),
  locationProvider: { getPermission: jest.fn(), requestPermission: jest.fn(), watchFixes: jest.fn() },
  MapView: jest.fn(),
  openAppSettings: jest.fn(),
  packStorage: createKeyValuePackStorage(createMemoryStorage()),
  photoPicker: { pickPhoto: jest.fn(), recoverPhoto: jest.fn() },
  pushNotifications: createSimulatedPushNotifications(createPushSimulationStore(createMemoryStorage()), uniqueId),
  shareFile: jest.fn(),
  shareText: jest.fn()
}

/** Drives the real queue, stores and API client against a fake server, and tracks what the user expects it to hold. */
export function createQueueSimulation() {
  const server = createFakeHazardServer()
  const expectedRecords = new Map<string, { note: string | null; photoUrl: string | null } | null>()
  let disk = { photoPaths: new Set<string>(), values: new Map<string, string>() }
  let requestPlans: RequestPlan[] = []
  let nowMs = NOW.getTime()
  let app = launchApp()

  // Each launch works on a copy of the disk, so a killed app's late writes are lost.
  function launchApp() {
    disk = { photoPaths: new Set(disk.photoPaths), values: new Map(disk.values) }
    const { photoPaths, values } = disk
    const storage = createMemoryStorage(values)
    const connectivity = createFakeConnectivity(true)
    const dependencies = createAppDependencies({
      ...UNUSED_SERVICES,
      apiUrl: 'http://api.test',
      connectivity,
      createUuid: uniqueId,
      errorReporter: { captureError: error => expect(error).toBeUndefined() },
      fetch: sendRequest,
      now: () => new Date(nowMs),
      photoStorage: {
        deletePhoto: path => photoPaths.delete(path),
        getPhotoUri: jest.fn(),
        listPhotoPaths: () => [...photoPaths],
        readPhoto: async path => (photoPaths.has(path) ? new Blob([path]) : null),
        savePhoto: jest.fn()
      },
      storage,
      tokenStorage: createPlaintextTokenStorage(storage)
    })
    dependencies.sessionRepository.saveSession({ token: 'token', user: buildUser() })
    dependencies.hazardRepository.setLoadedLakes(['lake-1'])

    return { ...dependencies, connectivity }
  }

  function restartApp() {
    app.connectivity.setOnline(false)
    app = launchApp()
  }

  async function sendRequest(request: Request) {
    const { concurrentStep, outcome } = requestPlans.shift() ?? { concurrentStep: null, outcome: 'success' }
    const response =
      typeof outcome === 'number'
        ? Response.json({ code: 'refused', message: 'Refused' }, { status: outcome })
        : await server.handleRequest(request)
    if (concurrentStep) {
      applyUserStep(concurrentStep)
    }
    if (outcome === 'appKilled') {
      restartApp()
    }
    if (outcome === 'responseLost') {
      throw new Error('Connection reset')
    }

    return response
  }

  function applyUserStep({ photoChange, recordId, type }: UserStep) {
    const expectedRecord = expectedRecords.get(recordId)
    if (expectedRecord === null || (type === 'delete' && !expectedRecord)) {
      return
    }
    if (type === 'delete') {
      enqueueDeletion(app, USER_ID, { kind: 'deleteHazard', payload: null, recordId })
      expectedRecords.set(recordId, null)

      return
    }

    const hazard = app.hazardIndexStore.getState().hazards.find(({ id }) => id === recordId)
    const fields = buildHazardFields({ note: uniqueId('note-') })
    const path = uniqueId('photo-')
    const { photo, photoUrl } = {
      keep: { photo: hazard ? getHazardPhoto(hazard) : null, photoUrl: expectedRecord?.photoUrl ?? null },
      remove: { photo: null, photoUrl: null },
      replace: { photo: { kind: 'local', path } satisfies Photo, photoUrl: path }
    }[photoChange]
    disk.photoPaths.add(path)

    if (expectedRecord) {
      assert(hazard, `Expected hazard ${recordId} in the index`)
      editHazard(app, USER_ID, createHazardEditDraft(hazard), { fields, photo })
    } else {
      reportHazard(app, USER_ID, { id: recordId, observedAt: NOW.toISOString() }, { fields, photo })
    }
    expectedRecords.set(recordId, { note: fields.note, photoUrl })
  }

  async function processQueue(plans: RequestPlan[] = []) {
    requestPlans = [...plans]
    nowMs += HOUR_MS
    app.sessionRepository.saveSession({ token: 'token', user: buildUser() })
    await processPendingActions(app)
  }

  return {
    listActions: () => app.pendingActionRepository.listActions(USER_ID),
    /** The ids of the records whose state on the server is not the one that the user last saved. */
    listDivergentIds: () =>
      [...expectedRecords]
        .filter(([recordId, expected]) => {
          const actual = server.hazardsById.get(recordId)

          return actual?.note !== expected?.note || actual?.photoUrl !== expected?.photoUrl
        })
        .map(([recordId]) => recordId),
    async retryFailedActions() {
      for (const action of app.pendingActionRepository.listActions(USER_ID).filter(isActionFailed)) {
        retryAction(app, action)
      }
      await processQueue()
    },
    /** Runs `steps`, then the queue on a network without faults. */
    async runSteps(steps: Step[]) {
      for (const step of steps) {
        if (step.type === 'process') {
          await processQueue(step.requestPlans)
        } else if (step.type === 'restart') {
          restartApp()
        } else {
          applyUserStep(step)
        }
      }
      await processQueue()
    }
  }
}
