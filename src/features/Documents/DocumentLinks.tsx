import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { router } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DocumentName } from './documents'

type DocumentLinksProps = { leadingText?: string; links: { documentName: DocumentName; label: string }[] }

export function DocumentLinks({ leadingText, links }: DocumentLinksProps): ReactNode {
  return (
    <View style={styles.row}>
      {leadingText && (
        <AppText color="textMuted" isCompact style={styles.leadingText} variant="caption">
          {leadingText}
        </AppText>
      )}
      {links.map(({ documentName, label }, index) => (
        <Fragment key={documentName}>
          {(index > 0 || leadingText) && (
            <AppText aria-hidden color="textMuted" isCompact variant="caption">
              ·
            </AppText>
          )}
          <Touchable onPress={() => router.navigate(`/documents/${documentName}`)} role="link" style={styles.link}>
            <AppText color="textMuted" isCompact variant="caption">
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  leadingText: { paddingHorizontal: SPACING.sm },
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
})
