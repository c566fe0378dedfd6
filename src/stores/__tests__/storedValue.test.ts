import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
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
