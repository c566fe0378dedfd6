import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { RADIUS } from '@constants/theme'
import { useState, type ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { HelpSheet } from './HelpSheet'

type HelpButtonProps = { size: number; style: StyleProp<ViewStyle> }

export function HelpButton({ size, style }: HelpButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Touchable
        aria-label="SOS, get help"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { height: size, width: size }, style]}
      >
        <AppText allowFontScaling={false} color="danger" variant="button">
          SOS
        </AppText>
      </Touchable>
      {isSheetOpen && <HelpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center' }
})
