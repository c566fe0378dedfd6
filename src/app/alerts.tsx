export { AlertsScreen as default } from '@features/Alerts/AlertsScreen'
