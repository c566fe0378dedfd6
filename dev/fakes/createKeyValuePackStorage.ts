import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { PackFile, PackStorage } from '@domain/services/PackStorage'
import omit from 'lodash/omit'

const SIZES_KEY = 'dev.packSizes'
const AVAILABLE_BYTES = 1_000_000_000

type KeyValuePackStorageOptions = {
  /** Precedes the server's tile path in a pack's URL template. */
  tileOrigin?: string
  /** A browser has no MD5, so by default every file passes. */
  verifyFile?: (file: PackFile) => boolean
}

/** Keeps a pack's JSON files in `storage`. Of its tiles it keeps only the size. */
export function createKeyValuePackStorage(
  storage: KeyValueStorage,
  { tileOrigin = '', verifyFile = () => true }: KeyValuePackStorageOptions = {}
): PackStorage {
  function readRecord<Value>(key: string): Record<string, Value> {
    return JSON.parse(storage.getString(key) ?? '{}')
  }

  function getDirectorySizeBytes(directory: string): number {
    return readRecord<number>(SIZES_KEY)[directory] ?? 0
  }

  function addSize(directory: string, sizeBytes: number): void {
    const sizes = { ...readRecord(SIZES_KEY), [directory]: getDirectorySizeBytes(directory) + sizeBytes }
    storage.set(SIZES_KEY, JSON.stringify(sizes))
  }

  function writeText(directory: string, fileName: string, text: string): void {
    addSize(directory, text.length)
    storage.set(getTextsKey(directory), JSON.stringify({ ...readRecord(getTextsKey(directory)), [fileName]: text }))
  }

  return {
    deleteDirectory(directory) {
      storage.remove(getTextsKey(directory))
      storage.set(SIZES_KEY, JSON.stringify(omit(readRecord(SIZES_KEY), directory)))
    },
    getAvailableBytes: () => AVAILABLE_BYTES,
    getDirectorySizeBytes,
    getTileUrlTemplate: ({ tileUrlTemplate }) => tileOrigin + tileUrlTemplate,
    listDirectories: () => Object.keys(readRecord(SIZES_KEY)),

    readText(directory, fileName) {
      const text = readRecord<string>(getTextsKey(directory))[fileName]
      if (text === undefined) {
        throw new Error(`File ${directory}/${fileName} does not exist`)
      }

      return text
    },

    saveFile(directory, fileName, file) {
      if (fileName.endsWith('.json')) {
        writeText(directory, fileName, new TextDecoder().decode(file.bytes))
      } else {
        addSize(directory, file.bytes.length)
      }

      return verifyFile(file)
    },
    writeText
  }
}

function getTextsKey(directory: string): string {
  return `dev.packTexts.${directory}`
}
