import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { Card } from '@components/Layout/Card'
import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { isPackStale, type PackState } from '@domain/entities/OfflineLake'
import { useNow } from '@hooks/useNow'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PackSummary } from './PackSummary'
import { usePackActions } from './usePackActions'
import { usePackState } from './usePackState'

type OfflineLakeCardProps = { lake: Lake; onOpen: () => void }

export function OfflineLakeCard({ lake, onOpen }: OfflineLakeCardProps): ReactNode {
  const state = usePackState(lake.id)

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <PackSummary lakeId={lake.id} state={state} title={lake.name} />
      </Touchable>
      <CardAction lake={lake} onOpen={onOpen} state={state} />
    </Card>
  )
}

type CardActionProps = OfflineLakeCardProps & { state: PackState }

function CardAction({ lake, onOpen, state: { download, failure, offlineLake } }: CardActionProps): ReactNode {
  const now = useNow()
  const { cancelDownload, startDownload } = usePackActions(lake)

  if (download) {
    return <IconButton icon={X} label={`Cancel the download of ${lake.name}`} onPress={cancelDownload} />
  }
  if (!failure && offlineLake && !isPackStale(offlineLake, now)) {
    return <IconButton icon={Ellipsis} label={`Options for ${lake.name}`} onPress={onOpen} />
  }

  const label = failure ? 'Retry' : 'Update'

  return (
    <Touchable aria-label={`${label} ${lake.name}`} onPress={startDownload} style={styles.action}>
      <AppText color="primary" isCompact variant="bodyStrong">
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  card: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: 0, paddingRight: SPACING.xs },
  summary: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.lg }
})
