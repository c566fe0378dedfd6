import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { FigureRow } from '@components/FigureRow'
import { HazardIcon } from '@components/HazardIcon'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { ExpandablePhoto } from '@components/Photos/ExpandablePhoto'
import { Banner } from '@components/States/Banner'
import { RADIUS, SPACING } from '@constants/theme'
import { getHazardPhoto } from '@domain/entities/Hazard'
import { HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { HazardLocationMap } from '@features/Hazards/HazardLocationMap'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DecisionButtons } from './DecisionButtons'

const MEDIA_HEIGHT = 132

type HazardModerationCardProps = { isInQueue: boolean; item: ApiSchemas['HazardModerationItem'] }

export function HazardModerationCard({ isInQueue, item }: HazardModerationCardProps): ReactNode {
  const { api } = useDependencies()
  const now = useNow()
  const { hazard } = item
  const photo = getHazardPhoto(hazard)

  return (
    <Card style={styles.card}>
      <Row leading={<HazardIcon size={42} type={hazard.type} />}>
        <AppText variant="bodyStrong">
          {HAZARD_TYPE_NAMES[hazard.type]} · {item.lakeName}
        </AppText>
        <AppText color="textMuted" variant="caption">
          {item.authorName ?? hazard.source ?? 'Anonymous'} · {formatAge(hazard.observedAt, now)}
        </AppText>
      </Row>
      {item.isAutoHidden && <Banner icon={EyeOff} title="Hidden by flags until you decide" tone="warning" />}
      <View style={styles.media}>
        <View style={styles.map}>
          <HazardLocationMap hazard={hazard} isInteractive={false} lakeId={hazard.lakeId} />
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
      <FigureRow
        figures={[
          { label: 'flagged', value: hazard.flagCount },
          { label: 'confirmed', value: hazard.confirmCount },
          { label: 'said gone', value: hazard.goneCount }
        ]}
      />
      <DecisionButtons
        isAutoHidden={item.isAutoHidden}
        isInQueue={isInQueue}
        key={hazard.id}
        sendDecision={decision =>
          api.POST('/v1/moderation/hazards/{hazard_id}/decisions', {
            body: { decision },
            params: { path: { hazard_id: hazard.id } }
          })
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  map: { borderRadius: RADIUS.control, flex: 1, overflow: 'hidden' },
  media: { flexDirection: 'row', gap: SPACING.sm, height: MEDIA_HEIGHT },
  photo: { height: MEDIA_HEIGHT, width: MEDIA_HEIGHT }
})
