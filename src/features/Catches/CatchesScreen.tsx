import { Screen } from '@components/Layout/Screen'
import { useUser } from '@hooks/useSession'
import type { ReactNode } from 'react'
import { CatchLog } from './Log/CatchLog'
import { GuestIntro } from './Log/GuestIntro'

export function CatchesScreen(): ReactNode {
  const user = useUser()

  return <Screen>{user ? <CatchLog key={user.id} /> : <GuestIntro />}</Screen>
}
