import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Banner } from '@components/States/Banner'
import { SPACING } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { DecisionButtons } from './DecisionButtons'

type ModerationCardProps = {
  /** What the moderator needs to judge the record. */
  children: ReactNode
  icon: ReactNode
  isInQueue: boolean
  item: { authorName: string | null; isAutoHidden: boolean; lakeName: string }
  recordId: string
  reportedAt: string
  sendDecision: (decision: ApiSchemas['ModerationDecision']) => Promise<unknown>
  title: string
}

export function ModerationCard({
  children,
  icon,
  isInQueue,
  item,
  recordId,
  reportedAt,
  sendDecision,
  title
}: ModerationCardProps): ReactNode {
  const now = useNow()

  return (
    <Card style={styles.card}>
      <Row leading={icon}>
        <AppText variant="bodyStrong">
          {title} · {item.lakeName}
        </AppText>
        <AppText color="textMuted" variant="caption">
          {item.authorName ?? 'Anonymous'} · {formatAge(reportedAt, now)}
        </AppText>
      </Row>
      {item.isAutoHidden && <Banner icon={EyeOff} title="Hidden by flags until you decide" tone="warning" />}
      {!item.isAutoHidden && !isInQueue && <Banner icon={EyeOff} title="Hidden by a moderator" tone="neutral" />}
      {children}
      {/* The list recycles its cards, so the key resets a failed decision's error. */}
      <DecisionButtons
        isAutoHidden={item.isAutoHidden}
        isInQueue={isInQueue}
        key={recordId}
        sendDecision={sendDecision}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md }
})
