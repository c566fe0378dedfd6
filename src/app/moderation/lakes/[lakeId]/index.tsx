export { OverviewScreen as default } from '@features/Curation/Overview/OverviewScreen'
