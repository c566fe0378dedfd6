import type { Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'

export type ActionDescription = { editHref?: Href; icon: LucideIcon; note?: string | null; title: string }
