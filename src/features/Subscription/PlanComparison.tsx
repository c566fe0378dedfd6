import { AppText, MAX_COMPACT_FONT_SCALE } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { SPACING, type ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import clamp from 'lodash/clamp'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

type Allowance = string | boolean

type ComparisonRowProps = { free: Allowance; label: string; pro: Allowance }

const COMPARISON_ROWS: ComparisonRowProps[] = [
  { free: true, label: 'Hazards, radar, depths', pro: true },
  { free: false, label: 'Day Planner', pro: true },
  { free: '24 h', label: 'Forecast', pro: '7 days' },
  { free: false, label: 'Fishing zones', pro: true },
  { free: false, label: 'Offline lakes', pro: '10' },
  { free: '3', label: 'Fish IDs a month', pro: '50' },
  { free: '25', label: 'Catches', pro: 'Unlimited' }
]

export function PlanComparison(): ReactNode {
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <ComparisonRow free="Free" label="" pro="Pro" />
      </View>
      {COMPARISON_ROWS.map(row => (
        <ComparisonRow key={row.label} {...row} />
      ))}
    </Card>
  )
}

function ComparisonRow({ free, label, pro }: ComparisonRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}. Free: ${describeAllowance(free)}. Pro: ${describeAllowance(pro)}.`}
      style={styles.row}
    >
      <AppText isCompact style={styles.label}>
        {label}
      </AppText>
      <AllowanceCell allowance={free} color="textMuted" width={44} />
      <AllowanceCell allowance={pro} color="primary" width={84} />
    </View>
  )
}

type AllowanceCellProps = { allowance: Allowance; color: ColorName; width: number }

function AllowanceCell({ allowance, color, width }: AllowanceCellProps): ReactNode {
  const { colors } = useTheme()
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_COMPACT_FONT_SCALE)

  return (
    <View style={[styles.cell, { width: width * fontScale }]}>
      {allowance === true ? (
        <Check color={colors[color]} size={20} />
      ) : (
        <AppText color={color} isCompact variant={color === 'primary' ? 'bodyStrong' : 'body'}>
          {allowance || '–'}
        </AppText>
      )}
    </View>
  )
}

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'string') {
    return allowance
  }

  return allowance ? 'included' : 'not included'
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  cell: { alignItems: 'center' },
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, minHeight: 33, paddingVertical: SPACING.xs }
})
