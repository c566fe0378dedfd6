import { buildLinePath, getFittedDomain } from '../chartGeometry'

describe('buildLinePath', () => {
  it('leaves a gap at an unknown value', () => {
    expect(buildLinePath([{ x: 0, y: 5 }, null, { x: 6, y: 7 }])).toBe('M0,5h0M6,7h0')
  })

  it('does not overshoot a peak', () => {
    const points = [0, 9, 8].map((y, index) => ({ x: 3 * index, y }))

    expect(buildLinePath(points)).toBe('M0,0C1,0 2,9 3,9C4,9 5,8 6,8')
  })

  it('has only finite coordinates in a plot of width zero', () => {
    expect(buildLinePath([1, 2, 3].map(y => ({ x: 0, y })))).not.toMatch(/NaN|Infinity/)
  })
})

describe('getFittedDomain', () => {
  it.each([
    [[10, null, 20], { max: 20, min: 10 }],
    [[10, 10], { max: 12, min: 8 }],
    [[null], { max: 4, min: 0 }]
  ])('of %j with a minimum span of 4 is %j', (values, expected) => {
    expect(getFittedDomain(values, 4)).toEqual(expected)
  })
})
