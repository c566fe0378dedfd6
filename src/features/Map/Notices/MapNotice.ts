import type { BannerProps } from '@components/States/Banner'

/** The map shows a notice's title on one line. The notice sheet shows all of it, as a banner. */
export type MapNotice = Pick<BannerProps, 'action' | 'description' | 'icon' | 'title' | 'tone'> & {
  /** The map only counts it, as "+1". */
  isSecondary?: boolean
  /** The age of the data, such as "3 d", which the map shows after the title. */
  shortAge?: string
}
