export { CurationSearchScreen as default } from '@features/Curation/CurationSearchScreen'
