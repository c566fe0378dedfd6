export { GaugeScreen as default } from '@features/Curation/Levels/GaugeScreen'
