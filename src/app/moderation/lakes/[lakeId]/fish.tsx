export { FishListScreen as default } from '@features/Curation/Fishing/FishListScreen'
