import { Divider } from '@components/Lists/Divider'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import type { LocalHazard } from '@domain/entities/Hazard'
import { HazardRow } from '@features/Hazards/HazardRow'
import { useNow } from '@hooks/useNow'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'

type ClusterSheetProps = { hazards: LocalHazard[]; onClose: () => void }

/** Lists hazards whose pins still overlap at the highest zoom. */
export function ClusterSheet({ hazards, onClose }: ClusterSheetProps): ReactNode {
  const now = useNow()

  return (
    <ModalSheet onClose={onClose} title={`${hazards.length} hazards at this spot`}>
      <View>
        {hazards.map((hazard, index) => (
          <Fragment key={hazard.id}>
            {index > 0 && <Divider />}
            <HazardRow hazard={hazard} now={now} onOpen={onClose} />
          </Fragment>
        ))}
      </View>
    </ModalSheet>
  )
}
