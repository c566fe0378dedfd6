import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { IconTile } from '@components/IconTile'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { getDistanceMeters } from '@domain/entities/Position'
import { formatDistance } from '@domain/formatting/formatDistance'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import { useSetting } from '@hooks/useSetting'
import { formatCount } from '@utils/formatCount'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

const POSITION_DECIMAL_COUNT = 3

type LakeRowProps = { lake: Lake; onPress: () => void }

export function LakeRow({ lake, onPress }: LakeRowProps): ReactNode {
  const position = useRoundedPosition(POSITION_DECIMAL_COUNT)
  const distanceUnit = useSetting('distanceUnit')
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowWindow()

  return (
    <Touchable onPress={onPress}>
      <Row
        leading={!isNarrow && !isLargeText && <IconTile icon={Waves} />}
        style={styles.row}
        trailing={
          position && (
            <AppText color="textMuted" variant="caption">
              {formatDistance(getDistanceMeters(position, lake.centroid), distanceUnit)}
            </AppText>
          )
        }
      >
        <AppText variant="bodyStrong">{lake.name}</AppText>
        <AppText color="textMuted" variant="caption">
          {lake.region}
          {isLargeText ? '\n' : ' · '}
          {formatCount(Math.ceil(lake.areaAcres), 'acre')}
        </AppText>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md }
})
