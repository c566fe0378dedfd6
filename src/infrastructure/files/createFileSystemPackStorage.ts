import { getTileFileName } from '@domain/entities/OfflineLake'
import type { PackStorage } from '@domain/services/PackStorage'
import { Directory, File, Paths } from 'expo-file-system'

// Under the documents directory, because the system can purge the cache at any time.
const ROOT_DIRECTORY = 'offline-packs'

const TILE_FILE_TEMPLATE = getTileFileName({ x: '{x}', y: '{y}', z: '{z}' })

export function createFileSystemPackStorage(): PackStorage {
  return {
    deleteDirectory: name => getDirectory(name).delete(),

    getAvailableBytes: () => Paths.availableDiskSpace,

    getDirectorySizeBytes: name => {
      const directory = getDirectory(name)

      return directory.exists ? (directory.size ?? 0) : 0
    },

    // `File.uri` would percent-encode the placeholders.
    getTileUrlTemplate: ({ directory }) => `${getDirectory(directory).uri.replace(/\/$/, '')}/${TILE_FILE_TEMPLATE}`,

    listDirectories: () => {
      const root = new Directory(Paths.document, ROOT_DIRECTORY)

      return root.exists ? root.list().map(({ name }) => name) : []
    },

    readText: (directory, fileName) => new File(getDirectory(directory), fileName).textSync(),

    saveFile: (directory, fileName, { bytes, md5 }) =>
      md5 !== null && writeFile(directory, fileName, bytes).md5 === md5,

    writeText: (directory, fileName, text) => {
      writeFile(directory, fileName, text)
    }
  }
}

function getDirectory(name: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY, name)
}

function writeFile(directory: string, fileName: string, content: string | Uint8Array): File {
  const file = new File(getDirectory(directory), fileName)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)

  return file
}
