import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { FigureRow, type Figure } from '@components/FigureRow'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Divider } from '@components/Lists/Divider'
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
  figures: Figure[]
  /** Counts unresolved flags only, so it is 0 for a record that a moderator hid. */
  flagCount: number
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
  figures,
  flagCount,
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
      <FigureRow figures={flagCount > 0 ? [{ label: 'flagged', value: flagCount }, ...figures] : figures} />
      <Divider />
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
