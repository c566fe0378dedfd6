import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from '@constants/logo'
import type { ReactNode } from 'react'
import { Artwork } from './Artwork'

type LogoProps = {
  size: number
}

/** Needs a dark background: the upper wave is white. */
export function Logo({ size }: LogoProps): ReactNode {
  return <Artwork paths={LOGO_PATHS} size={size} viewBoxSize={LOGO_VIEW_BOX_SIZE} />
}
