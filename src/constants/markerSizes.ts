/** The side of each marker image in points. The transparent margin holds the shadow and enlarges the touch target. */
export const MARKER_SIZE = {
  cluster: 48,
  depthPoint: 36,
  hazard: 48,
  marina: 48,
  selectedHazard: 64,
  user: 32,
  vertex: 48
}
