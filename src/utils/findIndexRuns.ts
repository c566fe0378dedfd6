/** `endIndex` is exclusive. */
export type IndexRun = { endIndex: number; startIndex: number }

/** Returns each run of consecutive `items` that `isMatch` selects. */
export function findIndexRuns<Item>(items: Item[], isMatch: (item: Item) => boolean): IndexRun[] {
  const runs: IndexRun[] = []
  items.forEach((item, index) => {
    if (!isMatch(item)) {
      return
    }

    const lastRun = runs.at(-1)
    if (lastRun?.endIndex === index) {
      lastRun.endIndex += 1
    } else {
      runs.push({ endIndex: index + 1, startIndex: index })
    }
  })

  return runs
}
