import type { Position } from '@domain/entities/Position'
import { z } from 'zod'
import { buildTextSchema } from './fieldSchemas'
import { speciesIdsSchema } from './fishingForms'
import { convertToPolygon, isSelfIntersecting } from './zoneOutline'

export const MIN_VERTEX_COUNT = 3

const MAX_VERTEX_COUNT = 500

export const verticesSchema = z
  .array(z.custom<Position>())
  .min(MIN_VERTEX_COUNT, `Draw at least ${MIN_VERTEX_COUNT} corners`)
  .max(MAX_VERTEX_COUNT, `Use ${MAX_VERTEX_COUNT} corners or fewer`)
  .refine(vertices => !isSelfIntersecting(vertices), 'The outline crosses itself. Move a corner or undo.')

export const zoneFormSchema = z
  .object({
    name: buildTextSchema(60).min(1, 'Enter a name for the zone'),
    notes: buildTextSchema(500),
    targetSpeciesIds: speciesIdsSchema,
    vertices: verticesSchema
  })
  .transform(({ vertices, ...fields }) => ({ ...fields, polygon: convertToPolygon(vertices) }))
