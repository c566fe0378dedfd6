/** One layer of a drawing. Renderers give every stroke round caps and joins. */
export type SvgPath = {
  d: string
  fill?: string
  stroke?: string
  strokeDasharray?: number[]
  strokeDashoffset?: number
  strokeWidth?: number
}
