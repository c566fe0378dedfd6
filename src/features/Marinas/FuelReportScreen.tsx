import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import { fuelFormSchema, isConflictingReport, type FuelSubmission } from '@domain/entities/FuelReport'
import type { LocalMarina } from '@domain/entities/Marina'
import { reportFuelPrice } from '@domain/useCases/fuel/reportFuelPrice'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { usePendingActions } from '@hooks/usePendingActions'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { FuelReportFieldset } from './FuelReportFieldset'
import { MissingMarina } from './MissingMarina'
import { useMarinas } from './useMarinas'

type FuelReportScreenProps = {
  lakeId: string
  marinaId: string
  /** A report in the upload queue to correct. */
  replacedReportId: string | undefined
}

export function FuelReportScreen({ lakeId, marinaId, replacedReportId }: FuelReportScreenProps): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const actions = usePendingActions()
  const { saveWithToast } = useToast()
  const { marinas, query } = useMarinas(lakeId)
  const marina = marinas?.find(({ id }) => id === marinaId)
  const [reportId] = useState(() => dependencies.createUuid())
  const [replacedFields] = useState(
    () =>
      actions.filter(action => action.kind === 'createFuelReport').find(({ recordId }) => recordId === replacedReportId)
        ?.payload.fields
  )
  const initialPriceText = replacedFields ? String(replacedFields.pricePerGal) : ''
  // The form lives here, so it keeps its contents while a sign-in reloads the marina.
  const form = useForm({
    defaultValues: { fuelType: replacedFields?.fuelType ?? 'regular', pricePerGal: initialPriceText },
    resolver: zodResolver(fuelFormSchema)
  })
  const guard = useDiscardGuard(useWatch({ control: form.control, name: 'pricePerGal' }).trim() !== initialPriceText)

  function saveReport(userId: string, reportedMarina: LocalMarina, submission: FuelSubmission): void {
    const fields = { ...submission, reportedAt: replacedFields?.reportedAt ?? dependencies.now().toISOString() }
    const otherReports = reportedMarina.fuelReports.filter(
      ({ id, uploadState }) => id !== reportId && !(uploadState && id === replacedReportId)
    )
    if (otherReports.some(report => isConflictingReport(report, userId, fields))) {
      form.setError('fuelType', { message: 'You can report each fuel at a marina once every 6 hours' })

      return
    }

    const report = { fields, marina: reportedMarina, replacedReportId, reportId }
    const message = dependencies.connectivity.isOnline() ? 'Price saved. Thank you!' : 'Price saved on your phone'
    if (saveWithToast(() => reportFuelPrice(dependencies, userId, report), message)) {
      guard.closeScreen()
    }
  }

  const submitForm = form.handleSubmit(submission =>
    user && marina ? saveReport(user.id, marina, submission) : router.navigate('/sign-in')
  )

  return (
    <Screen background="surface">
      <ScreenHeader isModal title="Report fuel price" />
      {marina ? (
        <ScrollBody
          footer={<Button label={user ? 'Submit price' : 'Sign in to submit'} onPress={submitForm} />}
          footerBackground="surface"
        >
          <FuelReportFieldset control={form.control} marina={marina} />
        </ScrollBody>
      ) : (
        <MissingMarina query={query} />
      )}
      <DiscardSheet
        guard={guard}
        message="It hasn’t been submitted, so other boaters won’t see it."
        recordNoun="price"
      />
    </Screen>
  )
}
