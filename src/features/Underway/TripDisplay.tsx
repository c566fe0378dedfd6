import { Screen } from '@components/Layout/Screen'
import { Banner } from '@components/States/Banner'
import { ToastCard } from '@components/States/ToastCard'
import { FLOATING_SHADOW, SPACING } from '@constants/theme'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { TripState } from '@domain/underway/createTripMonitor'
import { useDependencies } from '@hooks/useDependencies'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLayoutSize } from '@hooks/useLayoutSize'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useHazardMarking } from './hooks/useHazardMarking'
import { useTripHint } from './hooks/useTripHint'
import { useUnderwayStatus } from './hooks/useUnderwayStatus'
import type { Voice } from './hooks/useVoice'
import { InstrumentPanel } from './InstrumentPanel'
import { StatusCard } from './StatusCard'
import { TripNotices } from './TripNotices'
import { UnderwayMap } from './UnderwayMap'
import { WarningCard } from './WarningCard'

// The map always leaves room for the warning card, so that it does not shift when one appears.
const CARD_HEIGHT = { narrow: 116, regular: 140 }

type TripDisplayProps = { trip: TripState; voice: Voice }

export function TripDisplay({ trip, voice }: TripDisplayProps): ReactNode {
  const topOffset = useSafeAreaInsets().top + SPACING.sm
  const cardHeight = CARD_HEIGHT[useIsNarrowWindow() ? 'narrow' : 'regular']
  const panel = useLayoutSize()
  const { status, syncedAt } = useUnderwayStatus(trip, voice.speakMessage)
  const { markHere, removeMark, undoableDraft } = useHazardMarking(trip)
  const { toast } = useStore(useDependencies().toastStore)
  const hint = useTripHint(trip.lastTrack !== null, voice.isMuted)
  const warning = trip.track?.warning

  return (
    <Screen background="mapLand" isFullBleed>
      <UnderwayMap
        hasDepthNotice={!hint && !undoableDraft && !toast}
        padding={{ bottom: panel.height, top: topOffset + cardHeight }}
        trip={trip}
      />
      <View style={[styles.overlay, { paddingTop: topOffset }]}>
        {warning ? <WarningCard warning={warning} /> : <StatusCard status={status} />}
        <TripNotices coveredStatus={warning ? status : undefined} syncedAt={syncedAt} voice={voice} />
        <View style={styles.spacer} />
        {toast && <ToastCard isCompact toast={toast} />}
        {hint && !undoableDraft && !toast && <Banner {...hint} isCompact style={styles.banner} />}
        {undoableDraft && (
          <MarkBanner draft={undoableDraft} key={undoableDraft.id} onUndo={() => removeMark(undoableDraft)} />
        )}
      </View>
      <View onLayout={panel.onLayout}>
        <InstrumentPanel onMark={markHere} track={trip.track} voice={voice} />
      </View>
    </Screen>
  )
}

type MarkBannerProps = { draft: HazardDraft; onUndo: () => void }

function MarkBanner({ draft, onUndo }: MarkBannerProps): ReactNode {
  const isPrecise = draft.values.positionSource.kind === 'gps'

  return (
    <Banner
      action={{ label: 'Undo', onPress: onUndo }}
      description={isPrecise ? 'Add details when you stop.' : 'Check the pin later.'}
      icon={MapPinCheck}
      isCompact
      style={styles.banner}
      title={isPrecise ? 'Hazard marked' : 'Marked without good GPS'}
      tone={isPrecise ? 'success' : 'warning'}
    />
  )
}

const styles = StyleSheet.create({
  banner: { boxShadow: FLOATING_SHADOW },
  overlay: {
    flex: 1,
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none'
  },
  spacer: { flex: 1, pointerEvents: 'none' }
})
