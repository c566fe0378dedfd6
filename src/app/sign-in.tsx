export { SignInScreen as default } from '@features/SignIn/SignInScreen'
