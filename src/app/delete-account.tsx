export { DeleteAccountScreen as default } from '@features/Profile/DeleteAccountScreen'
