import { getClusterMarkerImage, getHazardMarkerImage } from '../markerImages'

it('returns the same object for the same hazard type and appearance', () => {
  expect(getHazardMarkerImage('rock', 'gone')).toBe(getHazardMarkerImage('rock', 'gone'))
})

it.each([
  [10, 19],
  [20, 49],
  [50, 99],
  [100, 499],
  [500, 999],
  [1000, 20_000]
])('uses one cluster image for counts from %d to %d', (minCount, maxCount) => {
  expect(getClusterMarkerImage(maxCount)).toBe(getClusterMarkerImage(minCount))
})

it.each([3, 9, 10, 20, 50, 100, 500, 1000])('changes the cluster image at a count of %d', count => {
  expect(getClusterMarkerImage(count)).not.toBe(getClusterMarkerImage(count - 1))
})
