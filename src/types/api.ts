import type { components } from './api.generated'

export type ApiSchemas = components['schemas']
