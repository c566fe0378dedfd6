import { Button } from '@components/Buttons/Button'
import { Touchable } from '@components/Buttons/Touchable'
import { Divider } from '@components/Lists/Divider'
import { ListRow } from '@components/Lists/ListRow'
import { FullScreenModal } from '@components/Sheets/FullScreenModal'
import { SPACING } from '@constants/theme'
import { isPositionNearLake } from '@domain/entities/CatchDraft'
import type { Lake } from '@domain/entities/Lake'
import type { Position } from '@domain/entities/Position'
import { formatPositionLabel } from '@domain/formatting/formatPosition'
import { findLakeAtPosition } from '@domain/useCases/lakes/findLakeAtPosition'
import { LakeSearch } from '@features/Lakes/LakeSearch'
import { useDependencies } from '@hooks/useDependencies'
import MapPin from 'lucide-react-native/icons/map-pin'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { CatchMapPreview } from '../CatchMap'
import { PositionPicker } from './PositionPicker'
import type { CatchFormControl } from './useCatchForm'

type LocationFieldsProps = { control: CatchFormControl }

/** The lake and the position, which are kept consistent with each other. */
export function LocationFields({ control }: LocationFieldsProps): ReactNode {
  const dependencies = useDependencies()
  const { onChange: setLake, value: lake } = useController({ control, name: 'lake' }).field
  const { onChange: setPosition, value: position } = useController({ control, name: 'position' }).field
  const [activePicker, setActivePicker] = useState<'lake' | 'position' | null>(null)

  function selectLake(nextLake: Lake | null): void {
    setActivePicker(null)
    setLake(nextLake && { id: nextLake.id, name: nextLake.name })
    if (nextLake) {
      dependencies.lakeRepository.saveLakes([nextLake])
      setPosition(position && isPositionNearLake(position, nextLake) ? position : null)
    }
  }

  function selectPosition(nextPosition: Position | null): void {
    setActivePicker(null)
    setPosition(nextPosition)
    const placement = nextPosition && findLakeAtPosition(dependencies, nextPosition)
    if (placement?.status === 'water') {
      setLake({ id: placement.lake.id, name: placement.lake.name })
    }
  }

  return (
    <>
      <ListRow
        description={lake?.name ?? 'Not set'}
        icon={Waves}
        label="Lake"
        onPress={() => setActivePicker('lake')}
      />
      <Divider />
      <ListRow
        description={position ? formatPositionLabel(position) : 'Not set'}
        icon={MapPin}
        label="Position"
        onPress={() => setActivePicker('position')}
      />
      {position && (
        <Touchable aria-label="Move the position on the map" onPress={() => setActivePicker('position')}>
          <CatchMapPreview lakeId={lake?.id} position={position} />
        </Touchable>
      )}
      {activePicker === 'lake' && (
        <FullScreenModal
          onClose={() => setActivePicker(null)}
          title="Which lake?"
          trailing={
            lake && (
              <Button label="No lake" onPress={() => selectLake(null)} style={styles.headerButton} variant="plain" />
            )
          }
        >
          <LakeSearch onSelect={selectLake} />
        </FullScreenModal>
      )}
      {activePicker === 'position' && (
        <FullScreenModal
          onClose={() => setActivePicker(null)}
          title="Where was it?"
          trailing={
            position && (
              <Button label="Remove" onPress={() => selectPosition(null)} style={styles.headerButton} variant="plain" />
            )
          }
        >
          <PositionPicker initialPosition={position} lakeId={lake?.id} onSelect={selectPosition} />
        </FullScreenModal>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  headerButton: { marginRight: -SPACING.md }
})
