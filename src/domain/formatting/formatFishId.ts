/** "87%". An estimate is never shown as 0%. */
export function formatConfidence(confidence: number): string {
  return confidence < 0.01 ? '<1%' : `${Math.round(confidence * 100)}%`
}
