import { Screen } from '@components/Layout/Screen'
import { Banner } from '@components/States/Banner'
import { ToastCard } from '@components/States/ToastCard'
import { FLOATING_SHADOW, SPACING } from '@constants/theme'
import type { TripState } from '@domain/underway/createTripMonitor'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useDependencies } from '@hooks/useDependencies'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLayoutSize } from '@hooks/useLayoutSize'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useHazardMarking } from './hooks/useHazardMarking'
import { useUnderwayStatus } from './hooks/useUnderwayStatus'
import type { Voice } from './hooks/useVoice'
import { InstrumentPanel } from './InstrumentPanel'
import { StatusCard } from './StatusCard'
import { TripNotices } from './TripNotices'
import { UnderwayMap } from './UnderwayMap'
import { WarningCard } from './WarningCard'

// The map always leaves room for the warning card, so that it does not shift when one appears.
const CARD_HEIGHT = { narrow: 116, regular: 140 }

const SOUND_HINT_DURATION_MS = 8000

// Expo documents that silent mode mutes speech on iOS, and an app cannot read the switch.
const SOUND_HINT =
  Platform.OS === 'ios' ? 'Turn silent mode off and the volume up' : 'Turn the volume up to hear warnings'

type TripDisplayProps = { trip: TripState; voice: Voice }

export function TripDisplay({ trip, voice }: TripDisplayProps): ReactNode {
  const topOffset = useSafeAreaInsets().top + SPACING.sm
  const cardHeight = CARD_HEIGHT[useIsNarrowWindow() ? 'narrow' : 'regular']
  const panel = useLayoutSize()
  const { status, syncedAt } = useUnderwayStatus(trip, voice.speakMessage)
  const { markHere, removeMark, undoableDraft } = useHazardMarking(trip)
  const { toast } = useStore(useDependencies().toastStore)
  const hasStarted = trip.lastTrack !== null
  const isSoundHintExpired = useDebouncedValue(hasStarted, SOUND_HINT_DURATION_MS)
  const hasSoundHint = hasStarted && !isSoundHintExpired && !voice.isMuted && !undoableDraft && !toast
  const warning = trip.track?.warning
  const isMarkPrecise = undoableDraft?.values.positionSource.kind === 'gps'

  return (
    <Screen background="mapLand" isFullBleed>
      <UnderwayMap
        hasDepthNotice={!hasSoundHint && !undoableDraft && !toast}
        padding={{ bottom: panel.height, top: topOffset + cardHeight }}
        trip={trip}
      />
      <View style={[styles.overlay, { paddingTop: topOffset }]}>
        {warning ? <WarningCard warning={warning} /> : <StatusCard status={status} />}
        <TripNotices coveredStatus={warning ? status : undefined} syncedAt={syncedAt} voice={voice} />
        <View style={styles.spacer} />
        {toast && <ToastCard toast={toast} />}
        {hasSoundHint && <Banner icon={Volume2} style={styles.banner} title={SOUND_HINT} tone="info" />}
        {undoableDraft && (
          <Banner
            action={{ label: 'Undo', onPress: () => removeMark(undoableDraft) }}
            description={isMarkPrecise ? 'Add details when you stop.' : 'Check the pin when you stop.'}
            icon={MapPinCheck}
            key={undoableDraft.id}
            style={styles.banner}
            title={isMarkPrecise ? 'Hazard marked' : 'Marked without good GPS'}
            tone={isMarkPrecise ? 'success' : 'warning'}
          />
        )}
      </View>
      <View onLayout={panel.onLayout}>
        <InstrumentPanel onMark={markHere} track={trip.track} voice={voice} />
      </View>
    </Screen>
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
