import { getTileFileName } from '@domain/entities/OfflineLake'
import { File, Paths } from 'expo-file-system'
import { createHash } from 'node:crypto'
import { createFileSystemPackStorage } from '../createFileSystemPackStorage'

const packStorage = createFileSystemPackStorage()

const BYTES = new Uint8Array([0x89, 0x50, 0x00, 0xff])
const PACK_TILES = { directory: 'tiles', maxZoom: 3, sizeBytes: 4, tileUrlTemplate: '' }
const TILE_FILE = { bytes: BYTES, md5: computeMd5(BYTES) }

function computeMd5(bytes: Uint8Array): string {
  return createHash('md5').update(bytes).digest('hex')
}

// The library's mock derives `md5` from the path and size; a phone derives it from the content.
Object.defineProperty(File.prototype, 'md5', {
  get(this: File) {
    return computeMd5(this.bytesSync())
  }
})

afterEach(() => packStorage.listDirectories().forEach(packStorage.deleteDirectory))

it('lists no directory before the first download', () => {
  expect(packStorage.listDirectories()).toEqual([])
})

it('points the tile URL template at the documents directory', () => {
  expect(packStorage.getTileUrlTemplate(PACK_TILES)).toBe(`${Paths.document.uri}offline-packs/tiles/{z}-{x}-{y}.png`)
})

it('saves a tile where the URL template points', () => {
  packStorage.saveFile('tiles', getTileFileName({ x: 1, y: 2, z: 3 }), TILE_FILE)

  const tileUrl = packStorage.getTileUrlTemplate(PACK_TILES).replace('{z}-{x}-{y}', '3-1-2')

  expect(new File(tileUrl).bytesSync()).toEqual(BYTES)
})

it.each([
  ['an intact file', true, TILE_FILE],
  ['a truncated file', false, { ...TILE_FILE, bytes: BYTES.slice(0, 2) }],
  ['a file without a checksum', false, { ...TILE_FILE, md5: null }]
])('verifies %s as %p', (_name, expected, file) => {
  expect(packStorage.saveFile('tiles', 'tile.png', file)).toBe(expected)
})

it('replaces a longer text', () => {
  packStorage.writeText('data', 'responses.json', '"Heron Reservoir"')

  packStorage.writeText('data', 'responses.json', '"Piñon"')

  expect(packStorage.readText('data', 'responses.json')).toBe('"Piñon"')
})

it('adds up the sizes of a directory’s files', () => {
  packStorage.saveFile('tiles', 'first.png', TILE_FILE)
  packStorage.saveFile('tiles', 'second.png', TILE_FILE)

  expect(packStorage.getDirectorySizeBytes('tiles')).toBe(2 * BYTES.length)
})

it('gives an absent directory the size zero', () => {
  expect(packStorage.getDirectorySizeBytes('absent')).toBe(0)
})

it('deletes only the named directory', () => {
  packStorage.saveFile('old', 'tile.png', TILE_FILE)
  packStorage.saveFile('new', 'tile.png', TILE_FILE)

  packStorage.deleteDirectory('old')

  expect(packStorage.listDirectories()).toEqual(['new'])
})
