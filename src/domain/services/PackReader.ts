import type { ContourLine } from '@domain/entities/DepthLayer'
import type { OfflineLake, PackResponses } from '@domain/entities/OfflineLake'

/** Parses a pack's file at its first use, and returns the same value afterwards. */
export type PackReader = {
  /** Shallowest first. Empty when the file cannot be read. */
  readContours: (offlineLake: OfflineLake) => ContourLine[]
  /** Undefined when the file cannot be read. */
  readResponses: (offlineLake: OfflineLake) => PackResponses | undefined
}
