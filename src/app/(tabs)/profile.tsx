export { ProfileScreen as default } from '@features/Profile/ProfileScreen'
