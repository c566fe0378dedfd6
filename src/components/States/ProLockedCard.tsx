import type { ProFeature } from '@domain/entities/Subscription'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useProAccess } from '@hooks/useProAccess'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { IconTile } from '../IconTile'
import { Card } from '../Layout/Card'
import { Row } from '../Layout/Row'
import { Badge } from './Badge'

type ProLockedCardProps = { description: string; feature: ProFeature; title: string }

/** Stands in for a Pro section of a free screen, and opens the paywall. */
export function ProLockedCard({ description, feature, title }: ProLockedCardProps): ReactNode {
  const { openPaywall } = useProAccess()
  const isStacked = useIsLargeText()
  const text = (
    <View>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText color="textMuted" variant="caption">
        {description}
      </AppText>
    </View>
  )

  return (
    <Touchable aria-label={`${title}. ${description}. Unlock with Pro`} onPress={() => openPaywall(feature)}>
      <Card>
        <Row leading={<IconTile icon={Lock} />} trailing={<Badge label="Pro" tone="info" />}>
          {!isStacked && text}
        </Row>
        {isStacked && text}
      </Card>
    </Touchable>
  )
}
