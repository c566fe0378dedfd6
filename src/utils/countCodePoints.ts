/** Matches Python's `len`; `text.length` counts an emoji as two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}
