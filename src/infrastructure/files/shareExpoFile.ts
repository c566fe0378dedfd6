import type { SharedFile } from '@/types/services'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export const EXPORT_DIRECTORY = 'exports'

/** The file stays in the cache, because on Android the receiving app can read it after the share sheet has closed. */
export async function shareExpoFile({ content, mimeType, name, uniformTypeIdentifier }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)

  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier })
}
