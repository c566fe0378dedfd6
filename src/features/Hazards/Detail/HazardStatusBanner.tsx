import { Banner } from '@components/States/Banner'
import type { LocalHazard } from '@domain/entities/Hazard'
import { UploadStateBanner } from '@features/Uploads/UploadStateBanner'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

type HazardStatusBannerProps = { hazard: LocalHazard }

export function HazardStatusBanner({ hazard }: HazardStatusBannerProps): ReactNode {
  if (hazard.uploadState) {
    return <UploadStateBanner uploadState={hazard.uploadState} />
  }

  switch (hazard.status) {
    case 'hidden':
      return (
        <Banner
          description="Only a moderator can put it back on the map."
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
