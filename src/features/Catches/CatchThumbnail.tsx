import { PhotoImage } from '@components/Photos/PhotoImage'
import { getCatchPhoto, type LocalCatch } from '@domain/entities/Catch'
import type { ReactNode } from 'react'
import { FishArtwork, type FishArtworkProps } from './FishArtwork'

type CatchThumbnailProps = FishArtworkProps & { loggedCatch: LocalCatch }

export function CatchThumbnail({ iconSize, loggedCatch, style }: CatchThumbnailProps): ReactNode {
  const photo = getCatchPhoto(loggedCatch, 'thumbnail')

  return photo ? (
    <PhotoImage label="Photo" photo={photo} style={style} />
  ) : (
    <FishArtwork iconSize={iconSize} style={style} />
  )
}
