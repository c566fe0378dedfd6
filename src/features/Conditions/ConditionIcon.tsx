import type { ColorName } from '@constants/theme'
import type { WeatherCondition } from '@domain/entities/Forecast'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle'
import CloudFog from 'lucide-react-native/icons/cloud-fog'
import CloudHail from 'lucide-react-native/icons/cloud-hail'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import CloudMoon from 'lucide-react-native/icons/cloud-moon'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import CloudSnow from 'lucide-react-native/icons/cloud-snow'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactNode } from 'react'

const ICONS: Record<WeatherCondition | 'unknown', { day: LucideIcon; night?: LucideIcon }> = {
  clear: { day: Sun, night: Moon },
  drizzle: { day: CloudDrizzle },
  fog: { day: CloudFog },
  freezing_rain: { day: CloudHail },
  overcast: { day: Cloud },
  partly_cloudy: { day: CloudSun, night: CloudMoon },
  rain: { day: CloudRain },
  snow: { day: CloudSnow },
  thunderstorm: { day: CloudLightning },
  unknown: { day: CircleQuestionMark }
}

type ConditionIconProps = {
  color?: ColorName
  condition: WeatherCondition | null
  isDay?: boolean | null
  size: number
}

export function ConditionIcon({ color = 'text', condition, isDay, size }: ConditionIconProps): ReactNode {
  const { colors } = useTheme()
  const { day, night } = ICONS[condition ?? 'unknown']
  const Icon = isDay === false && night ? night : day

  return <Icon color={colors[condition === 'thunderstorm' ? 'caution' : color]} size={size} />
}
