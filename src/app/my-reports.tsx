export { MyReportsScreen as default } from '@features/Profile/MyReportsScreen'
