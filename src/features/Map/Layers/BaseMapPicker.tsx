import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useStyles, useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

const THUMBNAIL_WATER_PATH =
  'M-4 30C14 34 20 16 36 18S52 32 66 24 72 2 84-4H104C100 10 112 20 128 18S150 10 164 14V44C150 42 146 56 132 56' +
  'S116 48 108 60 112 80 104 94H82C88 78 76 66 62 68S44 78 32 68 14 52-4 56Z' +
  'M78 42C80 35 94 34 97 40S92 51 86 50 77 47 78 42Z'

const SATELLITE_COLORS = { mapLand: '#4A5D3A', mapShoreline: '#A39A72', mapWater: '#16343F' }

const BASE_MAPS = [
  { label: 'Standard', value: 'standard' },
  { label: 'Satellite', value: 'satellite' }
] as const

export function BaseMapPicker(): ReactNode {
  const { settingsStore } = useDependencies()
  const theme = useTheme()
  const styles = useStyles(buildStyles)
  const baseMap = useSetting('baseMap')

  return (
    <View aria-label="Base map" role="radiogroup" style={styles.group}>
      {BASE_MAPS.map(({ label, value }) => {
        const colors = value === 'satellite' ? SATELLITE_COLORS : theme.colors
        const isSelected = value === baseMap

        return (
          <Touchable
            aria-checked={isSelected}
            key={value}
            onPress={() => settingsStore.setState({ baseMap: value })}
            role="radio"
            style={styles.option}
          >
            <View style={[styles.thumbnail, { backgroundColor: colors.mapLand }, isSelected && styles.selected]}>
              <Svg height="100%" preserveAspectRatio="xMidYMid slice" viewBox="0 0 160 90" width="100%">
                <Path
                  d={THUMBNAIL_WATER_PATH}
                  fill={colors.mapWater}
                  fillRule="evenodd"
                  stroke={colors.mapShoreline}
                  strokeWidth={1.5}
                />
              </Svg>
            </View>
            <AppText color={isSelected ? 'primary' : 'text'} isCentered variant="captionStrong">
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', gap: SPACING.md },
    option: { flex: 1, gap: SPACING.xs },
    selected: { borderColor: colors.primary },
    thumbnail: {
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      borderWidth: 2.5,
      height: 84,
      overflow: 'hidden'
    }
  })
