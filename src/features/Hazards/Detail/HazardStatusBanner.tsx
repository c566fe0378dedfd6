import { Banner } from '@components/States/Banner'
import type { LocalHazard } from '@domain/entities/Hazard'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

const UPLOADS_ACTION = { label: 'Uploads', onPress: () => router.navigate('/uploads') }

type HazardStatusBannerProps = { hazard: LocalHazard }

export function HazardStatusBanner({ hazard }: HazardStatusBannerProps): ReactNode {
  switch (hazard.uploadState ?? hazard.status) {
    case 'failed':
      return <Banner action={UPLOADS_ACTION} icon={CircleAlert} title="Your changes couldn’t be sent" tone="danger" />
    case 'pending':
      return (
        <Banner action={UPLOADS_ACTION} icon={CloudUpload} title="Saved on your phone until it’s sent" tone="info" />
      )
    case 'hidden':
      return (
        <Banner
          description="It stays off the map unless a moderator restores it."
          icon={EyeOff}
          title="Other boaters flagged this report"
          tone="info"
        />
      )
    case 'gone':
      return (
        <Banner
          description="It could still be there, under the water."
          icon={Info}
          title="Boaters say this is gone"
          tone="info"
        />
      )
    case 'active':
      return null
  }
}
