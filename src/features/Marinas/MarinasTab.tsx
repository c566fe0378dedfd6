import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import type { Lake } from '@domain/entities/Lake'
import { sortMarinasByDistance } from '@domain/entities/Marina'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import { router } from 'expo-router'
import Anchor from 'lucide-react-native/icons/anchor'
import { useState, type ReactNode } from 'react'
import { MarinaCard } from './MarinaCard'
import { useMarinas } from './useMarinas'

const PAGE_SIZE = 10
// About 1 km, so that the cards are rarely reordered during a touch.
const POSITION_DECIMAL_COUNT = 2

type MarinasTabProps = { lake: Lake }

export function MarinasTab({ lake }: MarinasTabProps): ReactNode {
  const { marinas, query } = useMarinas(lake.id)
  const position = useRoundedPosition(POSITION_DECIMAL_COUNT)
  const [cardLimit, setCardLimit] = useState(PAGE_SIZE)

  if (!marinas) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <CardSkeleton bodyHeights={[120, 120]} />
    )
  }

  const sortedMarinas = position ? sortMarinasByDistance(marinas, position) : marinas

  return (
    <>
      <StaleDataBanner query={query} />
      {sortedMarinas.slice(0, cardLimit).map(marina => (
        <MarinaCard isListItem key={marina.id} marina={marina} />
      ))}
      {marinas.length > cardLimit && (
        <Button label="Show more marinas" onPress={() => setCardLimit(cardLimit + PAGE_SIZE)} variant="secondary" />
      )}
      {marinas.length > 0 ? (
        <AppText color="textMuted" isCentered variant="caption">
          Prices are reported by boaters. Check with the marina before you count on fuel.
        </AppText>
      ) : (
        <EmptyState
          action={{ label: 'Find another lake', onPress: () => router.navigate('/lake-search') }}
          description="Covewatch doesn’t know of any on this lake yet. Fill up before you launch."
          icon={Anchor}
          title="No marinas listed"
        />
      )}
    </>
  )
}
