import { IconButton } from '@components/Buttons/IconButton'
import { FactRow } from '@components/Lists/FactRow'
import { SPACING } from '@constants/theme'
import type { LocalHazard } from '@domain/entities/Hazard'
import { formatDepth, formatHazardShareText } from '@domain/formatting/formatHazard'
import { formatPosition, formatPositionLabel } from '@domain/formatting/formatPosition'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { setStringAsync as copyText } from 'expo-clipboard'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import Copy from 'lucide-react-native/icons/copy'
import Landmark from 'lucide-react-native/icons/landmark'
import MapPin from 'lucide-react-native/icons/map-pin'
import Share from 'lucide-react-native/icons/share'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLevelChange } from './useLevelChange'

type HazardFactsProps = { authorName: string | null | undefined; hazard: LocalHazard }

export function HazardFacts({ authorName, hazard }: HazardFactsProps): ReactNode {
  const { shareText } = useDependencies()
  const { showError, showSuccess } = useToast()
  const isDepthInLevelBanner = typeof useLevelChange(hazard)?.estimatedDepthFt === 'number'

  return (
    <>
      <FactRow
        icon={MapPin}
        text={formatPositionLabel(hazard)}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              color="primary"
              icon={Copy}
              label="Copy coordinates"
              onPress={() => copyText(formatPosition(hazard)).then(() => showSuccess('Coordinates copied'), showError)}
            />
            <IconButton
              color="primary"
              icon={Share}
              label="Share hazard"
              onPress={() => shareText(formatHazardShareText(hazard)).catch(showError)}
            />
          </View>
        }
      />
      {hazard.depthFt !== null && !isDepthInLevelBanner && (
        <FactRow icon={ArrowDownToLine} text={`It was ${formatDepth(hazard.depthFt)} when reported`} />
      )}
      {hazard.source && <FactRow icon={Landmark} text={`Source: ${hazard.source}`} />}
      {authorName && <FactRow icon={UserRound} text={`Reported by ${authorName}`} />}
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACING.md }
})
