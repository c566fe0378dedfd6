import type { ReactNode } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactNode {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 }
})
