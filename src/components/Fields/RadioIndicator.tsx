import { useTheme } from '@hooks/useTheme'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'

type RadioIndicatorProps = { isSelected: boolean }

export function RadioIndicator({ isSelected }: RadioIndicatorProps): ReactNode {
  const { colors } = useTheme()

  return isSelected ? <CircleCheck color={colors.primary} size={22} /> : <Circle color={colors.textMuted} size={22} />
}
