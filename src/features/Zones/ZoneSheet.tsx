import { AppText } from '@components/AppText'
import { ChipList } from '@components/ChipList'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import type { FishingZone } from '@domain/entities/Fishing'
import type { ReactNode } from 'react'

type ZoneSheetProps = {
  /** Shown below the notes. */
  children: ReactNode
  onClose: () => void
  zone: FishingZone
}

export function ZoneSheet({ children, onClose, zone: { name, notes, targetSpecies } }: ZoneSheetProps): ReactNode {
  return (
    <ModalSheet onClose={onClose} title={name}>
      {targetSpecies.length > 0 && (
        <>
          <AppText color="textMuted" role="heading" variant="captionStrong">
            Target species
          </AppText>
          <ChipList labels={targetSpecies.map(({ commonName }) => commonName)} />
        </>
      )}
      <AppText color={notes ? 'text' : 'textMuted'}>{notes || 'This fishing zone has no notes yet.'}</AppText>
      {children}
    </ModalSheet>
  )
}
