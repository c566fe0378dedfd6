import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import { isSyncOutdated } from '@domain/entities/HazardSync'
import type { UnderwayStatus } from '@domain/underway/UnderwayStatus'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Voice } from './hooks/useVoice'
import { STATUS_MESSAGES } from './StatusCard'

const VOICE_FAILURE_TEXT = 'Voice isn’t working'

type TripNoticesProps = {
  /** The status whose card a warning has replaced. */
  coveredStatus: UnderwayStatus | undefined
  syncedAt: string | null
  voice: Voice
}

export function TripNotices({ coveredStatus, syncedAt, voice }: TripNoticesProps): ReactNode {
  const now = useNow()
  const fault = coveredStatus && coveredStatus !== 'active' && STATUS_MESSAGES[coveredStatus]
  useAnnouncement(voice.hasFailed ? VOICE_FAILURE_TEXT : undefined)

  return (
    <View style={styles.notices}>
      {fault && <Badge icon={fault.icon} label={fault.title} tone="warning" />}
      {syncedAt && isSyncOutdated(syncedAt, now) && (
        <Badge icon={CloudOff} label={`Hazards last updated ${formatAge(syncedAt, now)}`} tone="warning" />
      )}
      {(voice.isMuted || voice.hasFailed) && (
        <Badge icon={VolumeX} label={voice.isMuted ? 'Voice is off' : VOICE_FAILURE_TEXT} tone="warning" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, pointerEvents: 'none' }
})
