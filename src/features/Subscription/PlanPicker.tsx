import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Banner } from '@components/States/Banner'
import { SkeletonBlock } from '@components/States/CardSkeleton'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { getErrorMessage } from '@domain/entities/RequestError'
import { getAnnualSavingPercent, type Offer, type ProPlan } from '@domain/entities/Subscription'
import { formatOfferPrice, PLAN_NAMES } from '@domain/formatting/formatSubscription'
import { useStyles } from '@hooks/useTheme'
import type { UseQueryResult } from '@tanstack/react-query'
import range from 'lodash/range'
import sortBy from 'lodash/sortBy'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const PLAN_COUNT = 2

type PlanPickerProps = { offersQuery: UseQueryResult<Offer[]>; onChange: (plan: ProPlan) => void; value: ProPlan }

export function PlanPicker({ offersQuery, onChange, value }: PlanPickerProps): ReactNode {
  const styles = useStyles(buildStyles)
  const { data: offers, error, refetch } = offersQuery

  if (!offers && error) {
    return (
      <Banner
        action={{ label: 'Retry', onPress: refetch }}
        description={getErrorMessage(error)}
        icon={CloudOff}
        title="Prices didn’t load"
        tone="info"
      />
    )
  }
  if (!offers) {
    return (
      <View accessible aria-label="Loading prices" role="progressbar" style={styles.group}>
        {range(PLAN_COUNT).map(index => (
          <View key={index} style={[styles.option, styles.skeleton]}>
            <SkeletonBlock height={14} width="45%" />
            <SkeletonBlock height={26} width="65%" />
            <SkeletonBlock height={12} width="80%" />
          </View>
        ))}
      </View>
    )
  }

  const savingPercent = getAnnualSavingPercent(offers)
  const periodLabels: Record<ProPlan, string> = {
    pro_annual: savingPercent > 0 ? `a year · save ${savingPercent}%` : 'a year',
    pro_monthly: 'a month'
  }

  return (
    <View aria-label="Plan" role="radiogroup" style={styles.group}>
      {sortBy(offers, 'plan').map(offer => (
        <Touchable
          aria-checked={offer.plan === value}
          key={offer.plan}
          onPress={() => onChange(offer.plan)}
          role="radio"
          style={[styles.option, offer.plan === value && styles.selectedOption]}
        >
          <AppText variant="bodyStrong">{PLAN_NAMES[offer.plan]}</AppText>
          <AppText variant="figureLarge">{formatOfferPrice(offer)}</AppText>
          <AppText color="textMuted" isCompact variant="caption">
            {periodLabels[offer.plan]}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', gap: SPACING.sm },
    option: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      borderWidth: 2,
      flex: 1,
      minHeight: 103,
      padding: SPACING.md
    },
    selectedOption: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    skeleton: { justifyContent: 'space-between' }
  })
