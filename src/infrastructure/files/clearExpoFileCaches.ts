import { Directory, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { EXPORT_DIRECTORY } from './shareExpoFile'

// expo-image-picker and expo-image-manipulator never delete their output, and the picker's can hold a GPS position.
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'ImageManipulator', 'ImagePicker']

export async function clearExpoFileCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])

  for (const name of CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) {
      directory.delete()
    }
  }
}
