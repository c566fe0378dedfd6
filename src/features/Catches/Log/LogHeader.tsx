import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { IconButton } from '@components/Buttons/IconButton'
import { Row } from '@components/Layout/Row'
import { ProgressBar } from '@components/States/ProgressBar'
import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { FREE_CATCH_LIMIT, type LocalCatch } from '@domain/entities/Catch'
import { formatCatchCounter } from '@domain/formatting/formatCatch'
import { formatCatchCsv } from '@domain/formatting/formatCatchCsv'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useToast } from '@hooks/useToast'
import dayjs from 'dayjs'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type LogHeaderProps = { catches: LocalCatch[]; isDownloaded: boolean }

/** Shows no counter and no export until the log is downloaded, because both would be incomplete. */
export function LogHeader({ catches, isDownloaded }: LogHeaderProps): ReactNode {
  const { now, shareFile } = useDependencies()
  const { isPro } = useProAccess()
  const { showError } = useToast()

  function exportLog(): void {
    shareFile({
      content: formatCatchCsv(catches),
      mimeType: 'text/csv',
      name: `covewatch-catches-${dayjs(now()).format('YYYY-MM-DD')}.csv`,
      uniformTypeIdentifier: 'public.comma-separated-values-text'
    }).catch(showError)
  }

  return (
    <View style={styles.header}>
      <View>
        <Row
          style={styles.titleRow}
          trailing={
            isDownloaded && (
              <>
                <AppText variant="figure">{formatCatchCounter(catches.length, isPro)}</AppText>
                {catches.length > 0 && (
                  <IconButton
                    color="primary"
                    icon={Share}
                    label="Export log as CSV"
                    onPress={exportLog}
                    style={styles.exportButton}
                  />
                )}
              </>
            )
          }
        >
          <AppText role="heading" variant="title">
            Catches
          </AppText>
        </Row>
        {!isPro && <ProgressBar ratio={isDownloaded ? catches.length / FREE_CATCH_LIMIT : 0} />}
      </View>
      <ButtonRow>
        <Button icon={Plus} label="Log catch" onPress={() => router.navigate('/catches/new')} />
        <Button
          icon={ScanSearch}
          label="Identify fish"
          onPress={() => router.navigate('/fish-id')}
          style={styles.identifyButton}
          variant="secondary"
        />
      </ButtonRow>
    </View>
  )
}

const styles = StyleSheet.create({
  exportButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  header: { gap: SPACING.md },
  // With the default padding, the label wraps in a 320 pt window.
  identifyButton: { paddingHorizontal: SPACING.xs },
  titleRow: { minHeight: TOUCH_TARGET_SIZE }
})
