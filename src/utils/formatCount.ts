const COUNT_FORMAT = new Intl.NumberFormat('en-US')

/** "1 report", "1,200 reports". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${COUNT_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`
}
