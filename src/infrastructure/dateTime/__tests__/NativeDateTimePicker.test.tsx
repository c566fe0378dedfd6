import { LIGHT_THEME } from '@constants/theme'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { NativeDateTimePicker } from '../NativeDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }))

const INITIAL_TIME = new Date('2027-06-01T12:00')

function renderAndroidPicker() {
  jest.replaceProperty(Platform, 'OS', 'android')
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() }
  render(<NativeDateTimePicker {...callbacks} maximumDate={INITIAL_TIME} theme={LIGHT_THEME} value={INITIAL_TIME} />)

  return callbacks
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
}

function confirmDialog(date: Date) {
  getOpenDialog()?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date)
}

it('opens the time dialog on the chosen date', () => {
  renderAndroidPicker()

  confirmDialog(new Date('2027-05-04T12:00'))

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date('2027-05-04T12:00') })
})

it('reports one value after both dialogs', () => {
  const { onChange } = renderAndroidPicker()

  confirmDialog(new Date('2027-05-04T12:00'))
  confirmDialog(new Date('2027-05-04T06:30'))

  expect(onChange.mock.calls).toEqual([[new Date('2027-05-04T06:30')]])
})

it('closes when the time dialog is dismissed', () => {
  const { onClose } = renderAndroidPicker()

  confirmDialog(new Date('2027-05-04T12:00'))
  getOpenDialog()?.onDismiss?.()

  expect(onClose).toHaveBeenCalledTimes(1)
})
