import { Banner } from '@components/States/Banner'
import { router } from 'expo-router'
import LogIn from 'lucide-react-native/icons/log-in'
import type { ReactNode } from 'react'

export function SessionExpiredBanner(): ReactNode {
  return (
    <Banner
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
      description="Uploads wait until you sign in again."
      icon={LogIn}
      title="You’ve been signed out"
      tone="info"
    />
  )
}
