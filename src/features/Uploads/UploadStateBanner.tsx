import { Banner } from '@components/States/Banner'
import type { UploadState } from '@domain/entities/LocalRecord'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'

const UPLOADS_ACTION = { label: 'Uploads', onPress: () => router.navigate('/uploads') }

type UploadStateBannerProps = { uploadState: UploadState }

export function UploadStateBanner({ uploadState }: UploadStateBannerProps): ReactNode {
  return uploadState === 'failed' ? (
    <Banner action={UPLOADS_ACTION} icon={CircleAlert} title="Your changes couldn’t be sent" tone="danger" />
  ) : (
    <Banner action={UPLOADS_ACTION} icon={CloudUpload} title="Saved on your phone until it’s sent" tone="info" />
  )
}
