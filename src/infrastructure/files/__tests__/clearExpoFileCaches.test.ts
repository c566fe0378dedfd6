import { File, Paths } from 'expo-file-system'
import { clearExpoFileCaches } from '../clearExpoFileCaches'

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }))

it.each(['exports', 'ImageManipulator', 'ImagePicker'])('deletes the files in the cache directory %s', async name => {
  const file = new File(Paths.cache, name, 'private')
  file.create({ intermediates: true })

  await clearExpoFileCaches()

  expect(file.exists).toBe(false)
})
