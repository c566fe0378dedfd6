import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { SPACING } from '@constants/theme'
import { formatDistance } from '@domain/formatting/formatDistance'
import type { ClosePass } from '@domain/underway/ClosePass'
import { VoteActions } from '@features/Hazards/Detail/VoteActions'
import { HazardRow } from '@features/Hazards/HazardRow'
import { useHazard } from '@features/Hazards/useHazard'
import { useNow } from '@hooks/useNow'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import { formatAge } from '@utils/formatAge'
import union from 'lodash/union'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type PassCardProps = { pass: ClosePass }

export function PassCard({ pass }: PassCardProps): ReactNode {
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const now = useNow()
  const { detailQuery, hazard } = useHazard(pass.hazardId)

  return (
    hazard && (
      <Card style={styles.card}>
        <View>
          <HazardRow hazard={hazard} now={now} trailing={<ChevronRight color={colors.textMuted} size={20} />} />
          <AppText variant="captionStrong">
            Passed within {formatDistance(pass.distanceMeters, distanceUnit)} · {formatAge(pass.timestampMs, now)}
          </AppText>
          {hazard.note && (
            <AppText color="textMuted" numberOfLines={2} variant="caption">
              {hazard.note}
            </AppText>
          )}
        </View>
        <VoteActions hazard={hazard} userVotes={union(detailQuery.data?.myVotes, hazard.pendingVotes)} />
      </Card>
    )
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm }
})
