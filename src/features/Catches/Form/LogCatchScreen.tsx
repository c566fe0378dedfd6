import { createCatchDraft } from '@domain/useCases/catches/createCatchDraft'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useState, type ReactNode } from 'react'
import { MissingCatchScreen } from '../MissingCatchScreen'
import { CatchEditor } from './CatchEditor'

export function LogCatchScreen(): ReactNode {
  const dependencies = useDependencies()
  const chosenLake = useChosenLake()
  const user = useUser()
  const [draft] = useState(
    () =>
      user &&
      createCatchDraft(dependencies, { chosenLake, fix: dependencies.locationStore.getState().fix, userId: user.id })
  )

  return draft && draft.userId === user?.id ? <CatchEditor draft={draft} /> : <MissingCatchScreen />
}
