export { NotFoundScreen as default } from '@features/Shell/NotFoundScreen'
