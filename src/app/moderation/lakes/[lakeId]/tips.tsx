export { TipsScreen as default } from '@features/Curation/Fishing/TipsScreen'
