import { openAuthSessionAsync } from 'expo-web-browser'

export async function openExpoWebBrowserPage(url: string, returnUrl: string): Promise<string | null> {
  // An ephemeral session shares no cookies with Safari, so iOS does not ask for permission "to sign in".
  const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true })

  return result.type === 'success' ? result.url : null
}
