import { getErrorMessage } from '@domain/entities/RequestError'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Banner } from './Banner'

type ErrorBannerProps = { error: unknown }

export function ErrorBanner({ error }: ErrorBannerProps): ReactNode {
  return error ? <Banner icon={CircleAlert} title={getErrorMessage(error)} tone="danger" /> : null
}
