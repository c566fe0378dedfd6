import type { ApiSchemas } from '@/types/api'
import { SPACING } from '@constants/theme'
import { useToast } from '@hooks/useToast'
import type { ReactNode } from 'react'
import { Linking, StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Touchable } from './Buttons/Touchable'

type AttributionLinkProps = { attribution: ApiSchemas['Attribution'] }

export function AttributionLink({ attribution: { text, url } }: AttributionLinkProps): ReactNode {
  const { showError } = useToast()

  return (
    <Touchable hitSlop={SPACING.lg} onPress={() => Linking.openURL(url).catch(showError)} role="link">
      <AppText color="textMuted" isCompact style={styles.text} variant="footnote">
        {text}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  text: { textDecorationLine: 'underline' }
})
