export { ManualLevelScreen as default } from '@features/Curation/Levels/ManualLevelScreen'
