import { IconButton } from '@components/Buttons/IconButton'
import { RADIUS, SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FieldGroup } from '../Form/FieldGroup'
import { CurationMap, type CurationMapProps } from './CurationMap'

const MAP_HEIGHT = 150

type MapPreviewFieldProps = Pick<CurationMapProps, 'bounds' | 'markers' | 'polygons'> & {
  error: string | undefined
  label: string
  onEdit: () => void
}

export function MapPreviewField({ error, label, onEdit, ...mapProps }: MapPreviewFieldProps): ReactNode {
  const { colors } = useTheme()

  return (
    <FieldGroup error={error} label={label}>
      <View style={[styles.frame, { borderColor: error ? colors.danger : colors.controlBorder }]}>
        <CurationMap height={MAP_HEIGHT} isInteractive={false} testID="preview-map" {...mapProps} />
        <IconButton
          icon={Pencil}
          isFloating
          label={`Edit ${label.toLowerCase()}`}
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
    </FieldGroup>
  )
}

const styles = StyleSheet.create({
  editButton: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
  frame: { borderRadius: RADIUS.control, borderWidth: 1, height: MAP_HEIGHT, overflow: 'hidden' }
})
