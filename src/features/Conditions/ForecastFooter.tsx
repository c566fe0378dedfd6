import { AppText } from '@components/AppText'
import { AttributionLink } from '@components/AttributionLink'
import { SPACING } from '@constants/theme'
import type { Forecast } from '@domain/entities/Forecast'
import { isInDeviceTimeZone } from '@domain/entities/LocalTime'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type ForecastFooterProps = { forecast: Pick<Forecast, 'attribution' | 'fetchedAt'> }

export function ForecastFooter({ forecast: { attribution, fetchedAt } }: ForecastFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <AppText color="textMuted" isCentered variant="caption">
        Updated {formatDateTime(fetchedAt)}
        {!isInDeviceTimeZone(fetchedAt) && ' · Times are local to the lake'}
      </AppText>
      <AttributionLink attribution={attribution} />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md }
})
