import { DARK_THEME, SPACING } from '@constants/theme'
import type { PlanDraft } from '@domain/entities/DayPlan'
import type { Lake } from '@domain/entities/Lake'
import { Paywall } from '@features/Subscription/Paywall'
import { useProAccess } from '@hooks/useProAccess'
import { ThemeContext } from '@hooks/useTheme'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayPlanner } from './DayPlanner'
import { PlanDraftBanners } from './PlanDraftBanners'
import { PlanSheet } from './PlanSheet'

type PlannerTabProps = { lake: Lake }

export function PlannerTab({ lake }: PlannerTabProps): ReactNode {
  const { isPro } = useProAccess()
  // The sheet is outside the Pro gate, so a lapse does not discard notes that are being typed.
  const [openedPlan, setOpenedPlan] = useState<Omit<PlanDraft, 'notes'>>()

  return (
    <>
      {!openedPlan && <PlanDraftBanners onOpen={setOpenedPlan} />}
      {isPro ? (
        <DayPlanner
          lakeId={lake.id}
          onOpenPlan={date => setOpenedPlan({ date, lakeId: lake.id, lakeName: lake.name })}
        />
      ) : (
        <ThemeContext value={DARK_THEME}>
          <View style={styles.paywall}>
            <Paywall feature="planner" isInline />
          </View>
        </ThemeContext>
      )}
      {openedPlan && <PlanSheet {...openedPlan} onClose={() => setOpenedPlan(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  // The negative margins cancel the tab's padding.
  paywall: {
    backgroundColor: DARK_THEME.colors.canvas,
    flexGrow: 1,
    gap: SPACING.md,
    margin: -SPACING.lg,
    marginTop: -SPACING.md,
    padding: SPACING.lg
  }
})
