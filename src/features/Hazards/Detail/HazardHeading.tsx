import { AppText } from '@components/AppText'
import { HazardIcon } from '@components/HazardIcon'
import { Row } from '@components/Layout/Row'
import { Badge } from '@components/States/Badge'
import type { Tone } from '@components/States/tones'
import { SPACING } from '@constants/theme'
import { getHazardAppearance, type LocalHazard } from '@domain/entities/Hazard'
import type { UploadState } from '@domain/entities/LocalRecord'
import { isFixReliable, type LocationFix } from '@domain/entities/LocationFix'
import { formatHazardStatus, HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { formatOffset } from '@domain/formatting/formatPosition'
import { useNow } from '@hooks/useNow'
import { useSetting } from '@hooks/useSetting'
import { formatAge } from '@utils/formatAge'
import upperFirst from 'lodash/upperFirst'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const STATUS_TONES: Record<LocalHazard['status'] | UploadState, Tone> = {
  active: 'success',
  failed: 'danger',
  gone: 'neutral',
  hidden: 'neutral',
  pending: 'info'
}

type HazardHeadingProps = { fix: LocationFix | null; hazard: LocalHazard }

export function HazardHeading({ fix, hazard }: HazardHeadingProps): ReactNode {
  const distanceUnit = useSetting('distanceUnit')
  const now = useNow()
  const ageText = `${hazard.source ? 'added' : 'reported'} ${formatAge(hazard.observedAt, now)}`

  return (
    <Row leading={<HazardIcon appearance={getHazardAppearance(hazard)} size={52} type={hazard.type} />}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {HAZARD_TYPE_NAMES[hazard.type]}
        </AppText>
        <Badge label={formatHazardStatus(hazard)} tone={STATUS_TONES[hazard.uploadState ?? hazard.status]} />
      </View>
      <AppText color="textMuted" variant="caption">
        {fix && isFixReliable(fix, now)
          ? `${formatOffset(fix.position, hazard, distanceUnit)} · ${ageText}`
          : upperFirst(ageText)}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})
