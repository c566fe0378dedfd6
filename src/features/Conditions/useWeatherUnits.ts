import type { WeatherUnits } from '@domain/entities/Settings'
import { useSetting } from '@hooks/useSetting'

export function useWeatherUnits(): WeatherUnits {
  return { speedUnit: useSetting('speedUnit'), temperatureUnit: useSetting('temperatureUnit') }
}
