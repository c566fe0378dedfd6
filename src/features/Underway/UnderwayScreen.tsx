import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { listPassesToReview, type ClosePass } from '@domain/underway/ClosePass'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useHazardDrafts } from '@hooks/useHazardDrafts'
import { useUser } from '@hooks/useSession'
import { useState, type ReactNode } from 'react'
import { useScreenWakeLock } from './hooks/useScreenWakeLock'
import { useTrip } from './hooks/useTrip'
import { useVoice } from './hooks/useVoice'
import { TripReviewScreen } from './Review/TripReviewScreen'
import { TripDisplay } from './TripDisplay'

export function UnderwayScreen(): ReactNode {
  const [reviewedPasses, setReviewedPasses] = useState<ClosePass[]>()

  return reviewedPasses ? <TripReviewScreen passes={reviewedPasses} /> : <ActiveTrip onReview={setReviewedPasses} />
}

type ActiveTripProps = { onReview: (passes: ClosePass[]) => void }

function ActiveTrip({ onReview }: ActiveTripProps): ReactNode {
  const { hazardIndexStore } = useDependencies()
  const user = useUser()
  const { markedDrafts } = useHazardDrafts()
  const guard = useDiscardGuard(true)
  const voice = useVoice()
  const trip = useTrip(voice.speakMessage)
  useScreenWakeLock()

  function endTrip(): void {
    const passes = listPassesToReview(trip.lastTrack?.passes ?? {}, hazardIndexStore.getState(), user?.id)
    if (passes.length > 0 || markedDrafts.length > 0) {
      onReview(passes)
    } else {
      guard.closeScreen()
    }
  }

  return (
    <>
      <TripDisplay trip={trip} voice={voice} />
      {guard.isPromptVisible && (
        <ConfirmSheet
          cancelLabel="Keep going"
          confirmLabel="End trip"
          confirmVariant="primary"
          message="Covewatch will stop warning you about hazards ahead."
          onCancel={guard.cancelPrompt}
          onConfirm={endTrip}
          title="End this trip?"
        />
      )}
    </>
  )
}
