export { CrashScreen as ErrorBoundary } from '@features/Shell/CrashScreen'
export { RootLayout as default } from '@features/Shell/RootLayout'
