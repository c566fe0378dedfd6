import { SPACING } from '@constants/theme'
import { useGoBack } from '@hooks/useGoBack'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { IconButton } from '../Buttons/IconButton'

type ScreenHeaderProps = {
  /** Shows a close button in place of the back button. */
  isModal?: boolean
  /** Replaces the navigation to the previous screen. */
  onBack?: () => void
  title?: string
  trailing?: ReactNode
}

export function ScreenHeader({ isModal, onBack, title, trailing }: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack()

  return (
    <View style={styles.header}>
      <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={onBack ?? goBack} />
      <View style={styles.title}>
        {title && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: SPACING.lg
  },
  title: { flex: 1 }
})
