import { IconButton } from '@components/Buttons/IconButton'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import type { LocalFuelReport } from '@domain/entities/FuelReport'
import type { LocalMarina } from '@domain/entities/Marina'
import { formatFuelOffer } from '@domain/formatting/formatFuel'
import { flagFuelReport } from '@domain/useCases/fuel/flagFuelReport'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactNode } from 'react'

type FuelFlagButtonProps = { marina: LocalMarina; report: LocalFuelReport }

export function FuelFlagButton({ marina, report }: FuelFlagButtonProps): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const { saveWithToast } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  function flagReport(userId: string): void {
    setIsPromptOpen(false)
    saveWithToast(() => flagFuelReport(dependencies, userId, marina, report.id), 'Flagged for a moderator')
  }

  if (report.isFlaggedByMe || report.authorId === user?.id) {
    return null
  }

  return (
    <>
      <IconButton
        color="textMuted"
        icon={Flag}
        label={`Flag ${formatFuelOffer(report)}`}
        onPress={() => (user ? setIsPromptOpen(true) : router.navigate('/sign-in'))}
      />
      {isPromptOpen && user && (
        <ConfirmSheet
          confirmLabel="Flag price"
          message="Flag a price that is false or spam, and a moderator will review it. If the price has only changed, report the new one instead."
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={() => flagReport(user.id)}
          title={`Flag ${formatFuelOffer(report)}?`}
        />
      )}
    </>
  )
}
