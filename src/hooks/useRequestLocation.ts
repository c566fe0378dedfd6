import { canReadLocation } from '@domain/services/LocationProvider'
import { useDependencies } from './useDependencies'

/** Returns a function that asks for the location permission and resolves to whether it is granted. */
export function useRequestLocation(): () => Promise<boolean> {
  const { locationProvider, locationStore } = useDependencies()

  return async () => {
    const permission = await locationProvider.requestPermission()
    locationStore.setState({ permission })

    return canReadLocation(permission)
  }
}
