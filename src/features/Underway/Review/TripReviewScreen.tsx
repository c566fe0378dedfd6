import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ListSection } from '@components/Lists/ListSection'
import { EmptyState } from '@components/States/EmptyState'
import { SPACING } from '@constants/theme'
import type { ClosePass } from '@domain/underway/ClosePass'
import { useGoBack } from '@hooks/useGoBack'
import { useHazardDrafts } from '@hooks/useHazardDrafts'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MarkRow } from './MarkRow'
import { PassCard } from './PassCard'

type TripReviewScreenProps = {
  /** Absent when the user returns to their marks from the map. */
  passes?: ClosePass[]
}

export function TripReviewScreen({ passes = [] }: TripReviewScreenProps): ReactNode {
  const goBack = useGoBack()
  const { markedDrafts } = useHazardDrafts()
  const hasMarks = markedDrafts.length > 0

  return (
    <Screen>
      <ScreenHeader isModal title="After your trip" />
      <ScrollBody
        footer={
          <Button
            label={hasMarks ? 'Finish later' : 'Done'}
            onPress={goBack}
            variant={hasMarks ? 'secondary' : 'primary'}
          />
        }
      >
        {hasMarks && (
          <ReviewSection
            description="They’re saved on your phone. Other boaters see each one after you submit it."
            title="Finish your marks"
          >
            <ListSection>
              {markedDrafts.map(draft => (
                <MarkRow draft={draft} key={draft.id} />
              ))}
            </ListSection>
          </ReviewSection>
        )}
        {passes.length > 0 && (
          <ReviewSection description="You passed close by. Answer only if you got a good look." title="Still there?">
            {passes.map(pass => (
              <PassCard key={pass.hazardId} pass={pass} />
            ))}
          </ReviewSection>
        )}
        {!hasMarks && passes.length === 0 && (
          <EmptyState
            description="Hazards that you mark underway wait here for their details."
            icon={MapPinCheck}
            title="No marks left to finish"
          />
        )}
      </ScrollBody>
    </Screen>
  )
}

type ReviewSectionProps = { children: ReactNode; description: string; title: string }

function ReviewSection({ children, description, title }: ReviewSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textMuted" variant="caption">
          {description}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginBottom: SPACING.sm }
})
