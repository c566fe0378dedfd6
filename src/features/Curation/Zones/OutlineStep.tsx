import type { MapMarker } from '@/types/map'
import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { MAX_MAP_ZOOM } from '@constants/map'
import { SELECTED_VERTEX_MARKER_IMAGE, VERTEX_MARKER_IMAGE } from '@constants/markerImages'
import { TYPOGRAPHY } from '@constants/theme'
import type { LakeCuration } from '@domain/curation/LakeCuration'
import { MIN_VERTEX_COUNT, verticesSchema } from '@domain/curation/zoneForm'
import { closeRing, convertToPolygon } from '@domain/curation/zoneOutline'
import type { Bounds, Position } from '@domain/entities/Position'
import { MARKER_Z_INDEX } from '@features/Map/markers'
import { buildZonePolygon } from '@features/Zones/buildZonePolygon'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useTheme } from '@hooks/useTheme'
import { formatCount } from '@utils/formatCount'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { CurationMap } from '../Map/CurationMap'
import { MapPanel } from '../Map/MapPanel'
import { useOutlineEditor } from './useOutlineEditor'

const OUTLINE_WIDTH = 3

type OutlineStepProps = {
  bounds: Bounds | undefined
  onChange: (vertices: Position[]) => void
  onDone: () => void
  otherZones: LakeCuration['zones']
  vertices: Position[]
}

export function OutlineStep({ bounds, onChange, onDone, otherZones, vertices }: OutlineStepProps): ReactNode {
  const { colors } = useTheme()
  const editor = useOutlineEditor(vertices, onChange)
  const [zoom, setZoom] = useState(MAX_MAP_ZOOM)
  const { error, success: isValid } = verticesSchema.safeParse(vertices)
  const errorMessage = vertices.length >= MIN_VERTEX_COUNT ? error?.issues[0]?.message : undefined
  const statusText = getStatusText(vertices.length, editor.selectedIndex, errorMessage)
  const color = errorMessage ? colors.danger : colors.mapZone
  useAnnouncement(statusText)

  return (
    <MapPanel
      footer={
        <ButtonRow>
          <Button
            icon={Undo}
            isDisabled={!editor.canUndo}
            label="Undo"
            onPress={editor.undoChange}
            variant="secondary"
          />
          {editor.selectedIndex === null ? (
            <Button isDisabled={!isValid} label="Next" onPress={onDone} />
          ) : (
            <Button label="Delete corner" onPress={editor.deleteSelectedVertex} variant="danger" />
          )}
        </ButtonRow>
      }
      map={
        <CurationMap
          bounds={bounds}
          markers={vertices.map((vertex, index) => buildVertexMarker(vertex, index, editor.selectedIndex))}
          onMarkerDragEnd={(position, markerId) => editor.moveVertex(Number(markerId), position)}
          onMarkerPress={markerId => editor.toggleSelection(Number(markerId))}
          onPress={position => editor.handleMapPress(position, zoom)}
          onViewportChange={viewport => setZoom(viewport.zoom)}
          polygons={[
            ...otherZones.map(zone => buildZonePolygon(zone, colors.textMuted)),
            ...(isValid ? [buildZonePolygon({ id: 'outline', polygon: convertToPolygon(vertices) }, color)] : [])
          ]}
          polylines={
            vertices.length > 1 ? [{ color, id: 'edges', positions: closeRing(vertices), width: OUTLINE_WIDTH }] : []
          }
          testID="outline-map"
        />
      }
    >
      <AppText color={statusText === errorMessage ? 'danger' : 'textMuted'} style={styles.status}>
        {statusText}
      </AppText>
    </MapPanel>
  )
}

/** The marker's id is `index`. */
function buildVertexMarker(position: Position, index: number, selectedIndex: number | null): MapMarker {
  return {
    accessibilityLabel: `Corner ${index + 1}`,
    id: String(index),
    image: selectedIndex === index ? SELECTED_VERTEX_MARKER_IMAGE : VERTEX_MARKER_IMAGE,
    isDraggable: true,
    position,
    zIndex: MARKER_Z_INDEX.selected
  }
}

function getStatusText(vertexCount: number, selectedIndex: number | null, errorMessage: string | undefined): string {
  if (selectedIndex !== null) {
    return 'Tap the map to move this corner there, or tap the corner again to leave it.'
  }
  if (vertexCount < MIN_VERTEX_COUNT) {
    return `Zoom in, then tap around the zone to add its corners. It needs at least ${MIN_VERTEX_COUNT}.`
  }

  return (
    errorMessage ??
    `${formatCount(vertexCount, 'corner')}. Tap the map to add one. Hold one to drag it, or select it to delete it.`
  )
}

const styles = StyleSheet.create({
  // Two lines, so that the map keeps its size when the text changes.
  status: { minHeight: 2 * TYPOGRAPHY.body.lineHeight }
})
