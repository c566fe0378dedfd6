import type { PackTiles } from '@domain/entities/OfflineLake'

/** `md5` is the server's checksum of `bytes`, in lowercase hex. */
export type PackFile = { bytes: Uint8Array; md5: string | null }

/** A `directory` is a name inside the packs' root, whose absolute path changes with each iOS update of the app. */
export type PackStorage = {
  deleteDirectory: (directory: string) => void
  getAvailableBytes: () => number
  /** Zero when the directory is absent. */
  getDirectorySizeBytes: (directory: string) => number
  getTileUrlTemplate: (tiles: PackTiles) => string
  listDirectories: () => string[]
  readText: (directory: string, fileName: string) => string
  /** Returns whether the saved file has the checksum `file.md5`. */
  saveFile: (directory: string, fileName: string, file: PackFile) => boolean
  /** Creates or replaces the file. */
  writeText: (directory: string, fileName: string, text: string) => void
}
