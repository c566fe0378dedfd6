import type { Position } from '@domain/entities/Position'
import { countCodePoints } from '@utils/countCodePoints'
import compact from 'lodash/compact'
import uniqBy from 'lodash/uniqBy'
import upperFirst from 'lodash/upperFirst'
import { z } from 'zod'
import { buildTextSchema } from './fieldSchemas'

const MAX_SERVICE_COUNT = 30
const MAX_SERVICE_LENGTH = 60

export const marinaFormSchema = z
  .object({
    name: buildTextSchema(100).min(1, 'Enter the marina’s name'),
    otherServices: z
      .string()
      .transform(text => compact(text.split(/[,;]/).map(service => upperFirst(service.trim()))))
      .refine(
        services => services.every(service => countCodePoints(service) <= MAX_SERVICE_LENGTH),
        `Use ${MAX_SERVICE_LENGTH} characters or fewer for each service`
      ),
    position: z
      .custom<Position | null>()
      .pipe(z.object({ lat: z.number(), lng: z.number() }, 'Tap the map to place the marina')),
    services: z.array(z.string())
  })
  .transform(({ name, otherServices, position, services }) => ({
    ...position,
    name,
    services: uniqBy([...services, ...otherServices], service => service.toLowerCase())
  }))
  .refine(({ services }) => services.length <= MAX_SERVICE_COUNT, {
    error: `List ${MAX_SERVICE_COUNT} services or fewer`,
    path: ['otherServices']
  })
