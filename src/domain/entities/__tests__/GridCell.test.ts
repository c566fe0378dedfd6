import { listGridCells } from '../GridCell'

describe('listGridCells', () => {
  it('returns the cell around bounds that lie inside it', () => {
    const cells = listGridCells({ east: -68.8, north: 45.2, south: 45.1, west: -68.9 })

    expect(cells).toMatchObject([{ bounds: { east: -68.75, north: 45.25, south: 45, west: -69 } }])
  })

  it('returns every cell that the bounds cross', () => {
    expect(listGridCells({ east: -68.9, north: 45.1, south: 44.9, west: -69.1 })).toHaveLength(4)
  })

  it('stops at the antimeridian', () => {
    expect(listGridCells({ east: 180.1, north: 1.1, south: 1, west: 179.9 })).toMatchObject([{ bounds: { east: 180 } }])
  })
})
