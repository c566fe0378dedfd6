import { Image } from 'expo-image'
import { deleteSharedFiles } from './shareExpoFile'

export async function clearExpoFileCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
  deleteSharedFiles()
}
