export { LakeDetailsScreen as default } from '@features/Curation/Lake/LakeDetailsScreen'
