import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { IconTile } from '@components/IconTile'
import { Row } from '@components/Layout/Row'
import type { Tone } from '@components/States/tones'
import { LIGHT_THEME, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, Switch, View } from 'react-native'

type LayerToggleProps = {
  description: string
  icon: LucideIcon
  isOn: boolean
  label: string
  onToggle: () => void
  tone?: Tone
}

/** The whole row is the control; the platform's switch only shows its state. */
export function LayerToggle({ description, icon, isOn, label, onToggle, tone }: LayerToggleProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Touchable aria-checked={isOn} aria-label={`${label}. ${description}`} onPress={() => onToggle()} role="switch">
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        style={styles.row}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              ios_backgroundColor={colors.controlBorder}
              thumbColor={LIGHT_THEME.colors.surface}
              trackColor={{ false: colors.controlBorder, true: colors.primary }}
              value={isOn}
            />
          </View>
        }
      >
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText color="textMuted" variant="caption">
          {description}
        </AppText>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  row: { minHeight: TOUCH_TARGET_SIZE }
})
