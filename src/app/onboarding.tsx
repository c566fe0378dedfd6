export { OnboardingScreen as default } from '@features/Onboarding/OnboardingScreen'
