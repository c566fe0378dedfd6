import type { MapCamera, MapMarker, MapPolygon, MapPolyline, TileOverlay } from '@/types/map'
import type { Position } from '@domain/entities/Position'
import { fireEvent, screen, within } from '@testing-library/react-native'

/** Waits for the map with `testID`, and resolves to its queries and gestures. */
export async function findMap(testID: string) {
  const map = await screen.findByTestId(testID)

  function findMarker(label: string | RegExp) {
    return within(map).findByLabelText(label)
  }

  return {
    dragMarker: async (label: string | RegExp, position: Position) =>
      fireEvent(await findMarker(label), 'dragEnd', position),
    findMarker,
    getCamera: (): MapCamera => map.props.camera,
    getHeading: (): number => map.props.headingDegrees,
    listMarkers: (): MapMarker[] =>
      within(map)
        .queryAllByTestId('map-marker')
        .map(element => element.props.marker),
    listPolygons: (): MapPolygon[] => map.props.polygons,
    listPolylines: (): MapPolyline[] => map.props.polylines,
    listTileOverlays: (): TileOverlay[] => map.props.tileOverlays,
    longPressAt: (position: Position) => fireEvent(map, 'mapLongPress', position),
    panTo: (center: Position, zoom?: number) => fireEvent(map, 'mapPan', center, zoom),
    pressAt: (position: Position) => fireEvent(map, 'mapPress', position),
    pressMarker: async (label: string | RegExp) => fireEvent.press(await findMarker(label)),
    queryMarker: (label: string | RegExp) => within(map).queryByLabelText(label)
  }
}
