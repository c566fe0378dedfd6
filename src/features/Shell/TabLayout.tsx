import { FONT_FAMILY, SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import { Tabs } from 'expo-router/js-tabs'
import Fish from 'lucide-react-native/icons/fish'
import MapIcon from 'lucide-react-native/icons/map'
import UserRound from 'lucide-react-native/icons/user-round'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const TAB_BAR_HEIGHT = 58

const TABS = [
  { Icon: MapIcon, name: 'index', title: 'Map' },
  { Icon: Waves, name: 'lake', title: 'Lake' },
  { Icon: Fish, name: 'catches', title: 'Catches' },
  { Icon: UserRound, name: 'profile', title: 'Profile' }
]

export function TabLayout(): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, fontWeight: 'normal', lineHeight: 15 },
        tabBarStyle: {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs
        }
      }}
    >
      {TABS.map(({ Icon, name, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ tabBarIcon: ({ color }) => <Icon color={color} size={24} />, title }}
        />
      ))}
    </Tabs>
  )
}
