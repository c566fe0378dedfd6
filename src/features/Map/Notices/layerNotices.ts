import Fish from 'lucide-react-native/icons/fish'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { MapNotice } from './MapNotice'

export const MISSING_DEPTH_CHART_NOTICE: MapNotice = {
  description: 'Unshaded water may be shallow.',
  icon: Waves,
  title: 'Depth chart unavailable',
  tone: 'warning'
}

export const MISSING_ZONES_NOTICE: MapNotice = { icon: Fish, title: 'Fishing zones unavailable', tone: 'info' }
