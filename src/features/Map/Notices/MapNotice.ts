import type { BannerProps } from '@components/States/Banner'

/** The map shows a notice's title on one line. The notice sheet shows all of it, as a banner. */
export type MapNotice = Pick<BannerProps, 'action' | 'description' | 'icon' | 'title' | 'tone'> & {
  /** Has no line on the map. */
  isSecondary?: boolean
  /** Follows the title on the map, such as "3 d old". */
  suffix?: string
}
