export { SettingsScreen as default } from '@features/Profile/SettingsScreen'
