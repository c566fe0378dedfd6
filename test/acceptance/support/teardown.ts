const teardownCallbacks: (() => Promise<void>)[] = []

export function registerTeardown(callback: () => Promise<void>): void {
  teardownCallbacks.push(callback)
}

export async function runTeardownCallbacks(): Promise<void> {
  for (const callback of teardownCallbacks.splice(0)) {
    await callback()
  }
}
