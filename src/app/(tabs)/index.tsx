export { MapScreen as default } from '@features/Map/MapScreen'
