import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { getLakeQueryKey } from '@constants/queryKeys'
import { SPACING } from '@constants/theme'
import type { ForecastDay } from '@domain/entities/Forecast'
import { CLARITY_NAMES, formatSunTime } from '@domain/formatting/formatWeather'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import { useQuery } from '@tanstack/react-query'
import { formatAge } from '@utils/formatAge'
import type { LucideIcon } from 'lucide-react-native'
import Droplets from 'lucide-react-native/icons/droplets'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const MIN_TILE_WIDTH = 88

type ConditionTilesProps = { day: ForecastDay | undefined; lakeId: string; now: Date }

/** The sun times of today's `day`, and the water clarity where the lake has a reading. */
export function ConditionTiles({ day, lakeId, now }: ConditionTilesProps): ReactNode {
  const { api } = useDependencies()
  const { data: reading } = useQuery({
    queryFn: () => getResponseData(api.GET('/v1/lakes/{lake_id}/clarity', { params: { path: { lake_id: lakeId } } })),
    queryKey: [...getLakeQueryKey(lakeId), 'clarity']
  })

  return (
    <View style={styles.tiles}>
      {day && <Tile caption="Today" icon={Sunrise} label="Sunrise" value={formatSunTime(day.sunrise)} />}
      {day && <Tile caption="Today" icon={Sunset} label="Sunset" value={formatSunTime(day.sunset)} />}
      {reading?.clarity && reading.clarityUpdatedAt && (
        <Tile
          caption={formatAge(reading.clarityUpdatedAt.utc, now)}
          icon={Droplets}
          label="Clarity"
          value={CLARITY_NAMES[reading.clarity]}
        />
      )}
    </View>
  )
}

type TileProps = { caption: string; icon: LucideIcon; label: string; value: string }

function Tile({ caption, icon: Icon, label, value }: TileProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()

  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <View accessible aria-label={`${label} ${value}, ${caption}`}>
        <View style={styles.labelRow}>
          <Icon color={colors.textMuted} size={16} />
          <AppText color="textMuted" variant="caption">
            {label}
          </AppText>
        </View>
        <AppText variant="figure">{value}</AppText>
        <AppText color="textMuted" variant="footnote">
          {caption}
        </AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  tile: { flexGrow: 1, padding: SPACING.md, paddingRight: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
