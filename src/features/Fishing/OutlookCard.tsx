import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import { MAX_FISHING_SCORE, type FishingFactor, type FishingHour } from '@domain/entities/Fishing'
import { formatFactor, RATING_NAMES } from '@domain/formatting/formatFishing'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RATING_TONES } from './ratingTones'
import { ScoreRing } from './ScoreRing'

type OutlookCardProps = { currentHour: FishingHour }

export function OutlookCard({ currentHour: { factors, rating, score } }: OutlookCardProps): ReactNode {
  const color = RATING_TONES[rating] === 'success' ? 'fishingExcellent' : 'textMuted'

  return (
    <Card>
      <View accessible aria-label={`Outlook right now: ${RATING_NAMES[rating]}, ${score} out of ${MAX_FISHING_SCORE}`}>
        <Row leading={<ScoreRing color={color} score={score} />} style={styles.summary}>
          <AppText color="textMuted" variant="caption">
            Outlook right now
          </AppText>
          <AppText color={color} variant="title">
            {RATING_NAMES[rating]}
          </AppText>
        </Row>
      </View>
      <View style={styles.factors}>
        {factors.map(factor => (
          <FactorRow factor={factor} key={factor.kind} />
        ))}
      </View>
    </Card>
  )
}

type FactorRowProps = { factor: FishingFactor }

function FactorRow({ factor }: FactorRowProps): ReactNode {
  const { colors } = useTheme()
  const text = formatFactor(factor, useSetting('speedUnit'))
  const isMet = factor.points > 0
  const color = isMet ? 'text' : 'textMuted'

  return (
    <View accessible aria-label={`${text}: ${factor.points} points`}>
      <Row
        leading={
          isMet ? <Check color={colors.fishingExcellent} size={18} /> : <Minus color={colors.textMuted} size={18} />
        }
        style={styles.factor}
        trailing={
          <AppText color={color} variant="bodyStrong">
            +{factor.points}
          </AppText>
        }
      >
        <AppText color={color}>{text}</AppText>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  factor: { gap: SPACING.sm },
  factors: { gap: 6 },
  summary: { gap: SPACING.lg }
})
