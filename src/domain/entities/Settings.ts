export type DistanceUnit = 'metric' | 'imperial'

export type ThemePreference = 'system' | 'light' | 'dark'

export type OnboardingStep = 'safety' | 'account' | 'location' | 'lake' | 'done'

export type Settings = {
  acceptedSafetyAt: string | null
  baseMap: 'standard' | 'satellite'
  chosenLakeId: string | null
  distanceUnit: DistanceUnit
  onboardingStep: OnboardingStep
  themePreference: ThemePreference
}

export const DEFAULT_SETTINGS: Settings = {
  acceptedSafetyAt: null,
  baseMap: 'standard',
  chosenLakeId: null,
  distanceUnit: 'metric',
  onboardingStep: 'safety',
  themePreference: 'system'
}
