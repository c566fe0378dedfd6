/** Presses a button on the dev server's checkout or manage page, and resolves to the URL that it redirects to. */
export async function submitHostedPage(url: string, action: 'pay' | 'delay' | 'cancel'): Promise<string | null> {
  const response = await nodeFetch(url, {
    body: `action=${action}`,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    method: 'POST',
    redirect: 'manual'
  })

  return response.headers.get('Location')
}
