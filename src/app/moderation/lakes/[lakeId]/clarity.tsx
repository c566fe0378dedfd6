export { ClarityScreen as default } from '@features/Curation/Fishing/ClarityScreen'
