import { FormTextField } from '@components/Fields/FormTextField'
import { zoneFormSchema } from '@domain/curation/zoneForm'
import { convertToPolygon, listVertices } from '@domain/curation/zoneOutline'
import { expandBounds, getEnclosingBounds } from '@domain/entities/Position'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import { buildZonePolygon } from '@features/Zones/buildZonePolygon'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import { useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { SpeciesField } from '../Fishing/SpeciesField'
import { CurationForm } from '../Form/CurationForm'
import { MapPreviewField } from '../Map/MapPreviewField'
import { useCuratedLake } from '../useCuratedLake'
import { OutlineStep } from './OutlineStep'

const ZONE_MARGIN_RATIO = 0.2

type ZoneEditorScreenProps = {
  /** Undefined for a new zone. */
  zoneId: string | undefined
}

export function ZoneEditorScreen({ zoneId }: ZoneEditorScreenProps): ReactNode {
  const { api, createUuid } = useDependencies()
  const { colors } = useTheme()
  const { curation, path } = useCuratedLake()
  // Read once, so the screen does not change between a deletion and its closing.
  const [zone] = useState(curation.zones.find(({ id }) => id === zoneId))
  const [isDrawing, setIsDrawing] = useState(!zone)
  const [clientId] = useState(createUuid)
  const form = useForm({
    defaultValues: {
      name: zone?.name ?? '',
      notes: zone?.notes ?? '',
      targetSpeciesIds: zone?.targetSpecies.map(({ id }) => id) ?? [],
      vertices: zone ? listVertices(zone.polygon) : []
    },
    resolver: zodResolver(zoneFormSchema)
  })
  const outline = useController({ control: form.control, name: 'vertices' })
  const species = useController({ control: form.control, name: 'targetSpeciesIds' })

  if (zoneId && !zone) {
    return <NotFoundScreen />
  }

  const params = zone && { path: { ...path, zone_id: zone.id } }
  const vertices = outline.field.value
  const bounds = vertices.length > 0 ? getEnclosingBounds(vertices) : undefined

  return (
    <CurationForm
      deletion={
        params && {
          noun: 'zone',
          sendRequest: () => api.DELETE('/v1/moderation/lakes/{lake_id}/zones/{zone_id}', { params }),
          warning: 'Anglers will no longer see it on the map. This can’t be undone.'
        }
      }
      fieldNamesByErrorCode={{ invalid_zone_polygon: 'vertices' }}
      firstStep={
        isDrawing && (
          <OutlineStep
            bounds={bounds}
            onChange={outline.field.onChange}
            onDone={() => setIsDrawing(false)}
            otherZones={curation.zones.filter(({ id }) => id !== zoneId)}
            vertices={vertices}
          />
        )
      }
      form={form}
      sendRequest={body =>
        params
          ? api.PUT('/v1/moderation/lakes/{lake_id}/zones/{zone_id}', { body, params })
          : api.POST('/v1/moderation/lakes/{lake_id}/zones', { body: { ...body, clientId }, params: { path } })
      }
      submitLabel="Save zone"
      successMessage="Zone saved"
      title={zone ? 'Edit zone' : 'New zone'}
    >
      <MapPreviewField
        bounds={bounds && expandBounds(bounds, ZONE_MARGIN_RATIO)}
        error={outline.fieldState.error?.message}
        label="Outline"
        markers={[]}
        onEdit={() => setIsDrawing(true)}
        polygons={[buildZonePolygon({ id: 'outline', polygon: convertToPolygon(vertices) }, colors.mapZone)]}
      />
      <FormTextField control={form.control} label="Name" name="name" />
      <FormTextField
        control={form.control}
        label="Notes (optional)"
        multiline
        name="notes"
        placeholder="Structure, depth, best season"
      />
      <SpeciesField
        error={species.fieldState.error?.message}
        label="Target fish"
        onChange={species.field.onChange}
        speciesIds={species.field.value}
        suggestionScope="lake"
      />
    </CurationForm>
  )
}
