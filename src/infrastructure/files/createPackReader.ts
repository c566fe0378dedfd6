import { buildContourLine, type DepthContour } from '@domain/entities/DepthLayer'
import {
  CONTOURS_FILE_NAME,
  RESPONSES_FILE_NAME,
  type OfflineLake,
  type PackResponses
} from '@domain/entities/OfflineLake'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { PackReader } from '@domain/services/PackReader'
import type { PackStorage } from '@domain/services/PackStorage'
import memoize from 'lodash/memoize'

export function createPackReader(packStorage: PackStorage, errorReporter: ErrorReporter): PackReader {
  function readJson<Content>({ dataDirectory }: OfflineLake, fileName: string): Content | undefined {
    try {
      return JSON.parse(packStorage.readText(dataDirectory, fileName))
    } catch (error) {
      // This runs during a render, where an exception would unmount the hazard map.
      errorReporter.captureError(error)

      return undefined
    }
  }

  return {
    readContours: memoizeByPack(offlineLake =>
      (readJson<DepthContour[]>(offlineLake, CONTOURS_FILE_NAME) ?? []).map((contour, index) =>
        buildContourLine(contour, `${offlineLake.dataDirectory}:${index}`)
      )
    ),
    readResponses: memoizeByPack(offlineLake => readJson<PackResponses>(offlineLake, RESPONSES_FILE_NAME))
  }
}

/** A result is released with its pack's record. */
function memoizeByPack<Result>(read: (offlineLake: OfflineLake) => Result): (offlineLake: OfflineLake) => Result {
  const memoizedRead = memoize(read)
  memoizedRead.cache = new WeakMap()

  return memoizedRead
}
