import { AppText } from '@components/AppText'
import { FieldError } from '@components/Fields/FieldError'
import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type FieldGroupProps = { children: ReactNode; error?: string; hint?: string; label: string }

export function FieldGroup({ children, error, hint, label }: FieldGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint && (
          <AppText color="textMuted" variant="caption">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm }
})
