import { AppText } from '@components/AppText'
import { HazardIcon } from '@components/HazardIcon'
import { Row } from '@components/Layout/Row'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import { formatDistance } from '@domain/formatting/formatDistance'
import { formatWarningDetail, formatWarningOffset, formatWarningTitle } from '@domain/underway/formatUnderway'
import type { HazardWarning } from '@domain/underway/HazardWarning'
import { useLevelChange } from '@features/Hazards/Detail/useLevelChange'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useNow } from '@hooks/useNow'
import { useSetting } from '@hooks/useSetting'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const TEXT_PROPS = {
  adjustsFontSizeToFit: true,
  color: 'onAlarm',
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1
} as const

type WarningCardProps = { warning: HazardWarning }

export function WarningCard({ warning }: WarningCardProps): ReactNode {
  const styles = useStyles(buildStyles)
  const distanceUnit = useSetting('distanceUnit')
  const isNarrow = useIsNarrowWindow()
  const now = useNow()
  const levelChange = useLevelChange(warning.nearestHazard)

  return (
    <View accessible role="alert" style={styles.card} testID="warning-card">
      <Row leading={<HazardIcon size={isNarrow ? 48 : 64} type={warning.nearestHazard.type} />}>
        <AppText {...TEXT_PROPS} variant={isNarrow ? 'heading' : 'title'}>
          {formatWarningTitle(warning)}
        </AppText>
        <AppText {...TEXT_PROPS} variant={isNarrow ? 'figureHero' : 'figureDisplay'}>
          {formatDistance(warning.distanceMeters, distanceUnit)}
          <AppText color="onAlarm" maxFontSizeMultiplier={TEXT_PROPS.maxFontSizeMultiplier} variant="figureLarge">
            {` · ${formatWarningOffset(warning)}`}
          </AppText>
        </AppText>
        <AppText {...TEXT_PROPS} variant={isNarrow ? 'caption' : 'body'}>
          {formatWarningDetail(warning, levelChange?.estimatedDepthFt ?? null, now)}
        </AppText>
      </Row>
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: colors.alarm, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW, padding: SPACING.md }
  })
