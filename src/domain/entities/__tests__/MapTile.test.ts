import { getTileIndex } from '../MapTile'

it.each([
  [
    { lat: 32.8085, lng: -101.5867 },
    { x: 27, y: 51, z: 7 }
  ],
  [
    { lat: -89, lng: 180 },
    { x: 127, y: 127, z: 7 }
  ]
])('finds %j in tile %j', (position, expected) => {
  expect(getTileIndex(position, 7)).toEqual(expected)
})
