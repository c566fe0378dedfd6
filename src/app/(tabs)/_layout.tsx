export { TabLayout as default } from '@features/Shell/TabLayout'
