import { ListRow, type ListRowProps } from '@components/Lists/ListRow'
import { Badge } from '@components/States/Badge'
import { useTheme } from '@hooks/useTheme'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'

type ChecklistRowProps = Omit<ListRowProps, 'accessory' | 'badge'> & {
  isSet: boolean
  /** The badge's label while `isSet` is false. Null for an optional item. */
  missingLabel?: string | null
  /** Takes precedence over `isSet`. */
  warningLabel?: string
}

export function ChecklistRow({
  isSet,
  missingLabel = 'Missing',
  warningLabel,
  ...rowProps
}: ChecklistRowProps): ReactNode {
  const { colors } = useTheme()

  if (warningLabel) {
    return <ListRow {...rowProps} badge={<Badge label={warningLabel} tone="warning" />} />
  }
  if (isSet) {
    return <ListRow {...rowProps} accessory={<CircleCheck color={colors.success} size={20} />} />
  }

  return <ListRow {...rowProps} badge={missingLabel && <Badge label={missingLabel} tone="neutral" />} />
}
