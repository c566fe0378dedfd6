import { Badge } from '@components/States/Badge'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactNode } from 'react'

export function PersonalBestBadge(): ReactNode {
  return <Badge icon={Trophy} label="Personal best" tone="success" />
}
