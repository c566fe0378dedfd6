import { Banner, type BannerProps } from '@components/States/Banner'
import { router } from 'expo-router'
import LogIn from 'lucide-react-native/icons/log-in'
import type { ReactNode } from 'react'

type SessionExpiredBannerProps = Pick<BannerProps, 'style'>

export function SessionExpiredBanner({ style }: SessionExpiredBannerProps): ReactNode {
  return (
    <Banner
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
      description="Uploads wait until you sign in again."
      icon={LogIn}
      style={style}
      title="You’ve been signed out"
      tone="info"
    />
  )
}
