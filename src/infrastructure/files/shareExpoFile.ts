import type { SharedFile } from '@/types/services'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const EXPORT_DIRECTORY = 'exports'

/** The file stays in the cache, because on Android the receiving app can read it after the share sheet has closed. */
export async function shareExpoFile({ content, mimeType, name, uniformTypeIdentifier }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)

  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier })
}

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY)
  if (directory.exists) {
    directory.delete()
  }
}
