export { FishIdScreen as default } from '@features/FishId/FishIdScreen'
