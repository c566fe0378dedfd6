export { PersonalBestsScreen as default } from '@features/Catches/PersonalBestsScreen'
