import { IconButton } from '@components/Buttons/IconButton'
import { AccessoryPanel } from '@features/Map/Nearby/AccessoryPanel'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { DepthReadout } from './DepthReadout'
import type { DepthPoint } from './useDepthPoint'

type DepthPanelProps = { onClose: () => void; point: DepthPoint }

export function DepthPanel({ onClose, point }: DepthPanelProps): ReactNode {
  return (
    <AccessoryPanel>
      <DepthReadout point={point} trailing={<IconButton icon={X} label="Close depth" onPress={onClose} />} />
    </AccessoryPanel>
  )
}
