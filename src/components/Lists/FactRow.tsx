import { SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Row } from '../Layout/Row'
import { Divider } from './Divider'

type FactRowProps = { caption?: string; icon: LucideIcon; text: string; trailing?: ReactNode }

export function FactRow({ caption, icon: Icon, text, trailing }: FactRowProps): ReactNode {
  const { colors } = useTheme()

  return (
    <>
      <Divider />
      <Row leading={<Icon color={colors.textMuted} size={22} />} style={styles.row} trailing={trailing}>
        <View style={styles.text}>
          <AppText>{text}</AppText>
          {caption && (
            <AppText color="textMuted" variant="caption">
              {caption}
            </AppText>
          )}
        </View>
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  text: { paddingVertical: SPACING.sm }
})
