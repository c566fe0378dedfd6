export type DistanceUnit = 'metric' | 'imperial'

export type SpeedUnit = 'mph' | 'knots' | 'kmh'

export type TemperatureUnit = 'fahrenheit' | 'celsius'

type ThemePreference = 'system' | 'light' | 'dark'

type OnboardingStep = 'safety' | 'account' | 'location' | 'lake' | 'done'

export type Settings = {
  acceptedSafetyAt: string | null
  areZonesShown: boolean
  baseMap: 'standard' | 'satellite'
  chosenLakeId: string | null
  distanceUnit: DistanceUnit
  isDepthChartShown: boolean
  onboardingStep: OnboardingStep
  speedUnit: SpeedUnit
  temperatureUnit: TemperatureUnit
  themePreference: ThemePreference
}

export type WeatherUnits = Pick<Settings, 'speedUnit' | 'temperatureUnit'>

export const DEFAULT_SETTINGS: Settings = {
  acceptedSafetyAt: null,
  areZonesShown: true,
  baseMap: 'standard',
  chosenLakeId: null,
  distanceUnit: 'metric',
  isDepthChartShown: true,
  onboardingStep: 'safety',
  speedUnit: 'mph',
  temperatureUnit: 'fahrenheit',
  themePreference: 'system'
}
