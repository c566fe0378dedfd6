import type { Theme } from '@constants/theme'
import type { MapStyleElement } from 'react-native-maps'

const FEATURE_COLORS = {
  dark: { highway: '#3A4B5C', park: '#1C2C2E', road: '#2C3946' },
  light: { highway: '#FFFFFF', park: '#E0E8D6', road: '#FBFCF9' }
}

const HIDDEN = [{ visibility: 'off' }]

/** A muted base map without Google's icons, so that every saturated symbol is a marker. Later rules take precedence. */
export function buildGoogleMapStyle({ colors, name }: Theme): MapStyleElement[] {
  const { highway, park, road } = FEATURE_COLORS[name]

  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { elementType: 'geometry.stroke', featureType: 'administrative', stylers: [{ color: colors.controlBorder }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { elementType: 'labels', featureType: 'poi', stylers: HIDDEN },
    { elementType: 'geometry', featureType: 'poi.park', stylers: [{ color: park }] },
    { elementType: 'geometry.fill', featureType: 'road', stylers: [{ color: road }] },
    { elementType: 'geometry.fill', featureType: 'road.highway', stylers: [{ color: highway }] },
    { elementType: 'geometry.stroke', featureType: 'road.highway', stylers: [{ color: colors.border }] },
    { featureType: 'transit', stylers: HIDDEN },
    { elementType: 'geometry', featureType: 'water', stylers: [{ color: colors.mapWater }] },
    { elementType: 'labels.text.fill', featureType: 'water', stylers: [{ color: colors.primary }] },
    { elementType: 'labels.text.stroke', featureType: 'water', stylers: [{ color: colors.mapWater }] }
  ]
}
