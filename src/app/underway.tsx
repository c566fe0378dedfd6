export { UnderwayScreen as default } from '@features/Underway/UnderwayScreen'
