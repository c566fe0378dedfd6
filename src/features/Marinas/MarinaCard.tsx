import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Touchable } from '@components/Buttons/Touchable'
import { ChipList } from '@components/ChipList'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Divider } from '@components/Lists/Divider'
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
import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FuelPriceRow } from './FuelPriceRow'

type MarinaCardProps = {
  /** Links the heading to the marina's own screen, and adds the report button that is that screen's footer. */
  isListItem?: boolean
  marina: LocalMarina
}

export function MarinaCard({ isListItem, marina }: MarinaCardProps): ReactNode {
  const { colors } = useTheme()
  const { id, lakeId, name, services } = marina
  const histories = listFuelHistories(marina)
  const heading = (
    <Row
      style={styles.heading}
      trailing={
        <>
          <MarinaOffset position={marina} />
          {isListItem && <ChevronRight color={colors.textMuted} size={18} />}
        </>
      }
    >
      <AppText variant="button">{name}</AppText>
    </Row>
  )

  return (
    <Card style={styles.card}>
      {isListItem ? (
        <Touchable onPress={() => router.navigate(`/lakes/${lakeId}/marinas/${id}`)}>{heading}</Touchable>
      ) : (
        heading
      )}
      {services.length > 0 && <ChipList labels={services} />}
      {histories.map((history, index) => (
        <Fragment key={history[0].fuelType}>
          <FuelPriceRow history={history} marina={marina} />
          {(isListItem || index < histories.length - 1) && <Divider />}
        </Fragment>
      ))}
      {histories.length === 0 && (
        <AppText color="textMuted" style={styles.emptyText} variant="caption">
          No fuel prices reported yet
        </AppText>
      )}
      {isListItem && (
        <Button
          icon={Fuel}
          label="Report fuel price"
          onPress={() => router.navigate(`/lakes/${lakeId}/marinas/${id}/fuel-report`)}
          style={styles.reportButton}
          variant="plain"
        />
      )}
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
    <AppText color="textMuted" isCompact variant="caption">
      {formatOffset(fix.position, position, distanceUnit)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  emptyText: { marginBottom: SPACING.sm, marginTop: SPACING.md },
  heading: { gap: SPACING.xs, minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm },
  reportButton: { justifyContent: 'flex-start', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0 }
})
