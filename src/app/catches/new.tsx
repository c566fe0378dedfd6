export { LogCatchScreen as default } from '@features/Catches/Form/LogCatchScreen'
