export { LakeSearchScreen as default } from '@features/Lakes/LakeSearchScreen'
