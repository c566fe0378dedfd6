import type { Theme } from '@constants/theme'

/** The picker is open for as long as it is mounted. It uses the phone's time zone. */
export type DateTimePickerProps = {
  /** Android limits only the date, so the caller still validates the time. */
  maximumDate: Date
  onChange: (value: Date) => void
  /** Called by a picker that has its own dialog, when that closes. */
  onClose: () => void
  theme: Theme
  value: Date
}
