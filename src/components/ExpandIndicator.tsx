import { useTheme } from '@hooks/useTheme'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'

type ExpandIndicatorProps = { isExpanded: boolean }

export function ExpandIndicator({ isExpanded }: ExpandIndicatorProps): ReactNode {
  const { colors } = useTheme()
  const Icon = isExpanded ? ChevronUp : ChevronDown

  return <Icon color={colors.textMuted} size={18} />
}
