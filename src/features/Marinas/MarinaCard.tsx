import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Touchable } from '@components/Buttons/Touchable'
import { ChipList } from '@components/ChipList'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { listFuelHistories, type LocalMarina } from '@domain/entities/Marina'
import type { Position } from '@domain/entities/Position'
import { formatOffset } from '@domain/formatting/formatPosition'
import { useLocationFix } from '@hooks/useLocationFix'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Fuel from 'lucide-react-native/icons/fuel'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FuelPriceRow } from './FuelPriceRow'

type MarinaCardProps = {
  /** Makes the heading open the marina's own screen. */
  isLinked?: boolean
  marina: LocalMarina
}

export function MarinaCard({ isLinked, marina }: MarinaCardProps): ReactNode {
  const { colors } = useTheme()
  const { id, lakeId, name, services } = marina
  const histories = listFuelHistories(marina)
  const heading = (
    <Row
      style={styles.heading}
      trailing={
        <>
          <MarinaOffset position={marina} />
          {isLinked && <ChevronRight color={colors.textMuted} size={18} />}
        </>
      }
    >
      <AppText variant="button">{name}</AppText>
    </Row>
  )

  return (
    <Card style={styles.card}>
      {isLinked ? (
        <Touchable onPress={() => router.navigate(`/lakes/${lakeId}/marinas/${id}`)}>{heading}</Touchable>
      ) : (
        heading
      )}
      {services.length > 0 && <ChipList labels={services} />}
      {histories.map(history => (
        <FuelPriceRow history={history} key={history[0].fuelType} marina={marina} />
      ))}
      {histories.length === 0 && (
        <AppText color="textMuted" style={styles.emptyText} variant="caption">
          No fuel prices reported yet
        </AppText>
      )}
      <Button
        icon={Fuel}
        label="Report fuel price"
        onPress={() => router.navigate(`/lakes/${lakeId}/marinas/${id}/fuel-report`)}
        style={styles.reportButton}
        variant="plain"
      />
    </Card>
  )
}

type MarinaOffsetProps = { position: Position }

function MarinaOffset({ position }: MarinaOffsetProps): ReactNode {
  const distanceUnit = useSetting('distanceUnit')
  const { fix, isStale } = useLocationFix()

  if (!fix || isStale) {
    return null
  }

  return (
    <AppText color="textMuted" maxFontSizeMultiplier={1.4} variant="caption">
      {formatOffset(fix.position, position, distanceUnit)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  emptyText: { marginTop: SPACING.md },
  heading: { gap: SPACING.xs, minHeight: TOUCH_TARGET_SIZE },
  reportButton: { justifyContent: 'flex-start', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0 }
})
