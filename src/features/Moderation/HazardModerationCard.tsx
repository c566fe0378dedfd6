import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { HazardIcon } from '@components/HazardIcon'
import { ExpandablePhoto } from '@components/Photos/ExpandablePhoto'
import { RADIUS, SPACING } from '@constants/theme'
import { getHazardPhoto } from '@domain/entities/Hazard'
import { HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { HazardLocationMap } from '@features/Hazards/HazardLocationMap'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ModerationCard } from './ModerationCard'

const MEDIA_HEIGHT = 132

type HazardModerationCardProps = { isInQueue: boolean; item: ApiSchemas['HazardModerationItem'] }

export function HazardModerationCard({ isInQueue, item }: HazardModerationCardProps): ReactNode {
  const { api } = useDependencies()
  const { hazard } = item
  const photo = getHazardPhoto(hazard)
  const params = { path: { hazard_id: hazard.id } }

  return (
    <ModerationCard
      figures={[
        { label: 'confirmed', value: hazard.confirmCount },
        { label: 'said gone', value: hazard.goneCount }
      ]}
      flagCount={hazard.flagCount}
      icon={<HazardIcon size={42} type={hazard.type} />}
      isInQueue={isInQueue}
      item={{ ...item, authorName: item.authorName ?? hazard.source }}
      recordId={hazard.id}
      reportedAt={hazard.observedAt}
      sendDecision={decision =>
        api.POST('/v1/moderation/hazards/{hazard_id}/decisions', { body: { decision }, params })
      }
      title={HAZARD_TYPE_NAMES[hazard.type]}
    >
      <View style={styles.media}>
        <View style={styles.map}>
          <HazardLocationMap hasDepthNotice={false} hazard={hazard} isInteractive={false} lakeId={hazard.lakeId} />
        </View>
        {photo && (
          <ExpandablePhoto
            label="Photo of the hazard"
            photo={photo}
            style={styles.photo}
            thumbnail={getHazardPhoto(hazard, 'thumbnail')}
          />
        )}
      </View>
      <AppText color={hazard.note ? 'text' : 'textMuted'}>{hazard.note ?? 'No note'}</AppText>
    </ModerationCard>
  )
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.control, flex: 1, overflow: 'hidden' },
  media: { flexDirection: 'row', gap: SPACING.sm, height: MEDIA_HEIGHT },
  photo: { height: MEDIA_HEIGHT, width: MEDIA_HEIGHT }
})
