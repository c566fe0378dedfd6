import type { Page, Route } from '@playwright/test'

/** Keeps the requests that match `url` pending, so that a loading state stays visible. Resolves to a function that resumes them. */
export async function pauseRequests(page: Page, url: string | RegExp): Promise<() => Promise<void>> {
  const pendingRoutes: Route[] = []
  let isPaused = true
  await page.route(url, route => (isPaused ? pendingRoutes.push(route) : route.fallback()))

  return async () => {
    isPaused = false
    await Promise.all(pendingRoutes.map(route => route.fallback()))
  }
}
