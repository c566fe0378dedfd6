import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPersistedStore } from '../createPersistedStore'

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
