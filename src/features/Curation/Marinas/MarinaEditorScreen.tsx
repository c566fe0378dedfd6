import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { FieldError } from '@components/Fields/FieldError'
import { FormTextField } from '@components/Fields/FormTextField'
import { marinaFormSchema } from '@domain/curation/marinaForm'
import { getBoundsAround } from '@domain/entities/Position'
import { buildMarinaMarker } from '@features/Map/markers'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import union from 'lodash/union'
import { useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { CheckboxChips } from '../Form/CheckboxChips'
import { CurationForm } from '../Form/CurationForm'
import { FieldGroup } from '../Form/FieldGroup'
import { HintedTextField } from '../Form/HintedTextField'
import { CurationMap } from '../Map/CurationMap'
import { MapPanel } from '../Map/MapPanel'
import { MapPreviewField } from '../Map/MapPreviewField'
import { useCuratedLake } from '../useCuratedLake'

const COMMON_SERVICES = ['Fuel', 'Ramp', 'Slips', 'Bait', 'Food', 'Pump-out', 'Repairs', 'Rentals', 'Restrooms']
const MAP_RADIUS_METERS = 500

type MarinaEditorScreenProps = {
  /** Undefined for a new marina. */
  marinaId: string | undefined
}

export function MarinaEditorScreen({ marinaId }: MarinaEditorScreenProps): ReactNode {
  const { api, createUuid } = useDependencies()
  const { curation, path } = useCuratedLake()
  // Read once, so the screen does not change between a deletion and its closing.
  const [marina] = useState(curation.marinas.find(({ id }) => id === marinaId))
  const [isPlacing, setIsPlacing] = useState(!marina)
  const [clientId] = useState(createUuid)
  const form = useForm({
    defaultValues: {
      name: marina?.name ?? '',
      otherServices: '',
      position: marina ? { lat: marina.lat, lng: marina.lng } : null,
      services: marina?.services ?? []
    },
    resolver: zodResolver(marinaFormSchema)
  })
  const { field: positionField, fieldState } = useController({ control: form.control, name: 'position' })
  const { field: servicesField } = useController({ control: form.control, name: 'services' })

  if (marinaId && !marina) {
    return <NotFoundScreen />
  }

  const params = marina && { path: { ...path, marina_id: marina.id } }
  const position = positionField.value
  const mapProps = position
    ? {
        bounds: getBoundsAround(position, MAP_RADIUS_METERS),
        markers: [
          {
            ...buildMarinaMarker({ ...position, id: 'draft', name: marina?.name ?? 'New marina' }),
            isDraggable: isPlacing
          }
        ]
      }
    : { markers: [] }

  const placementStep = (
    <MapPanel
      footer={<Button isDisabled={!position} label="Next" onPress={() => setIsPlacing(false)} />}
      map={
        <CurationMap
          {...mapProps}
          onMarkerDragEnd={positionField.onChange}
          onPress={positionField.onChange}
          testID="marina-map"
        />
      }
    >
      <AppText color="textMuted">
        {position
          ? 'To adjust, tap the map or hold and drag the pin.'
          : 'Zoom in and tap the shore where the marina is.'}
      </AppText>
      <FieldError message={fieldState.error?.message} />
    </MapPanel>
  )

  return (
    <CurationForm
      deletion={
        params && {
          noun: 'marina',
          sendRequest: () => api.DELETE('/v1/moderation/lakes/{lake_id}/marinas/{marina_id}', { params }),
          warning: 'Its fuel prices are deleted too. This can’t be undone.'
        }
      }
      fieldNamesByErrorCode={{ marina_not_on_lake: 'position' }}
      firstStep={isPlacing && placementStep}
      form={form}
      sendRequest={body =>
        params
          ? api.PUT('/v1/moderation/lakes/{lake_id}/marinas/{marina_id}', { body, params })
          : api.POST('/v1/moderation/lakes/{lake_id}/marinas', { body: { ...body, clientId }, params: { path } })
      }
      submitLabel="Save marina"
      successMessage="Marina saved"
      title={marina ? 'Edit marina' : 'New marina'}
    >
      <MapPreviewField
        {...mapProps}
        error={fieldState.error?.message}
        label="Position"
        onEdit={() => setIsPlacing(true)}
      />
      <FormTextField autoCapitalize="words" control={form.control} label="Name" name="name" />
      <FieldGroup label="Services">
        <CheckboxChips
          onChange={servicesField.onChange}
          options={union(COMMON_SERVICES, marina?.services).map(service => ({ label: service, value: service }))}
          values={servicesField.value}
        />
      </FieldGroup>
      <HintedTextField
        control={form.control}
        hint="Separate them with commas."
        label="Other services (optional)"
        name="otherServices"
      />
    </CurationForm>
  )
}
