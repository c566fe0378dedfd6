export { DepthChartScreen as default } from '@features/Curation/Lake/DepthChartScreen'
