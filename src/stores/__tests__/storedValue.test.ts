import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPersistedStore } from '../createPersistedStore'
import { readStoredValue, writeStoredValue } from '../storedValue'

describe('readStoredValue', () => {
  it('migrates a value of an earlier version', () => {
    const storage = createMemoryStorage()
    writeStoredValue(storage, { key: 'count', version: 1 }, 3)

    expect(readStoredValue(storage, { key: 'count', migrate: count => ({ count }), version: 2 }, jest.fn())).toEqual({
      count: 3
    })
  })

  it('reports a value of a later version', () => {
    const storage = createMemoryStorage()
    writeStoredValue(storage, { key: 'count', version: 2 }, 3)
    const onReadError = jest.fn()

    readStoredValue(storage, { key: 'count', version: 1 }, onReadError)

    expect(onReadError.mock.calls).toMatchObject([[{ cause: { message: 'Expected format version 1, got 2' } }]])
  })
})

describe('createPersistedStore', () => {
  const format = { key: 'counter', version: 1 }

  it('fills in a field that the stored state lacks', () => {
    const storage = createMemoryStorage()
    createPersistedStore(storage, format, { count: 0 }, jest.fn()).setState({ count: 3 })

    expect(createPersistedStore(storage, format, { count: 0, step: 1 }, jest.fn()).getState()).toEqual({
      count: 3,
      step: 1
    })
  })

  it('keeps its state when the write fails', () => {
    const storage = createMemoryStorage()
    const store = createPersistedStore(storage, format, { count: 0 }, jest.fn())
    jest.spyOn(storage, 'set').mockImplementation(() => {
      throw new Error('Disk full')
    })

    expect(() => store.setState({ count: 1 })).toThrow('Disk full')
    expect(store.getState()).toEqual({ count: 0 })
  })
})
