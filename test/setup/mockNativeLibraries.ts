jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'))

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false
}))

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  useBottomSheetScrollableCreator: () => jest.requireActual('react-native').ScrollView
}))

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }))

// FlashList 2.0.2's jestSetup replaces FlashList with an export that does not exist, so only layout is mocked here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { height: 900, width: 400, x: 0, y: 0 }

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
    measureParentSize: () => listLayout
  }
})
