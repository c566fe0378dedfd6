export { CatchesScreen as default } from '@features/Catches/CatchesScreen'
