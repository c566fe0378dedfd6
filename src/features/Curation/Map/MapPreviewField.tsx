import { IconButton } from '@components/Buttons/IconButton'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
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
  const styles = useStyles(buildStyles)

  return (
    <FieldGroup error={error} label={label}>
      <View style={[styles.frame, error !== undefined && styles.invalidFrame]}>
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

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    editButton: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
    frame: {
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      height: MAP_HEIGHT,
      overflow: 'hidden'
    },
    invalidFrame: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` }
  })
