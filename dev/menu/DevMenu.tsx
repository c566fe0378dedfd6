import Wrench from 'lucide-react-native/icons/wrench'
import { useState, type ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import type { PushSimulationStore } from '../fakes/createSimulatedPushNotifications'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { PROVIDER_NAMES } from '../setDevProvider'
import { DeviceSection } from './DeviceSection'
import { DevMenuModal } from './DevMenuModal'
import { IdentifierSection } from './IdentifierSection'
import { LocationSection } from './LocationSection'
import { NotificationSection } from './NotificationSection'
import { ProviderSection } from './ProviderSection'
import { SubscriptionSection } from './SubscriptionSection'
import { TestLoginSection } from './TestLoginSection'

type DevMenuProps = {
  hasDeviceLocation?: boolean
  pushStore: PushSimulationStore
  simulationStore: SimulationStore
}

export function DevMenu({ hasDeviceLocation = false, pushStore, simulationStore }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = () => setIsOpen(false)

  if (!isOpen) {
    return (
      <Pressable
        aria-label="Open the dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        role="button"
        style={styles.handle}
        testID="dev-menu-handle"
      >
        <Wrench color="white" size={11} />
      </Pressable>
    )
  }

  return (
    <DevMenuModal onClose={closeMenu}>
      <TestLoginSection onSignIn={closeMenu} />
      <SubscriptionSection simulationStore={simulationStore} />
      <LocationSection hasDeviceLocation={hasDeviceLocation} simulationStore={simulationStore} />
      <DeviceSection simulationStore={simulationStore} />
      <NotificationSection onTap={closeMenu} pushStore={pushStore} />
      {PROVIDER_NAMES.map(name => (
        <ProviderSection key={name} name={name} simulationStore={simulationStore} />
      ))}
      <IdentifierSection simulationStore={simulationStore} />
    </DevMenuModal>
  )
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    backgroundColor: 'rgba(84, 101, 122, 0.6)',
    borderBottomRightRadius: 6,
    borderTopRightRadius: 6,
    height: 44,
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    top: '35%',
    width: 15
  }
})
