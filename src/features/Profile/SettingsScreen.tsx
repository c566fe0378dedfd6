import { AppText } from '@components/AppText'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import { Card } from '@components/Layout/Card'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import type { Settings } from '@domain/entities/Settings'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import type { ReactNode } from 'react'

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollBody>
        <SettingCard
          label="Theme"
          options={[
            { label: 'Automatic', value: 'system' },
            { label: 'Light', value: 'light' },
            { label: 'Dark', value: 'dark' }
          ]}
          settingKey="themePreference"
        />
        <SettingCard
          label="Distance"
          options={[
            { label: 'Meters and km', value: 'metric' },
            { label: 'Feet and miles', value: 'imperial' }
          ]}
          settingKey="distanceUnit"
        />
        <SettingCard
          label="Temperature"
          options={[
            { label: 'Fahrenheit', value: 'fahrenheit' },
            { label: 'Celsius', value: 'celsius' }
          ]}
          settingKey="temperatureUnit"
        />
        <SettingCard
          label="Speed"
          options={[
            { label: 'mph', value: 'mph' },
            { label: 'Knots', value: 'knots' },
            { label: 'km/h', value: 'kmh' }
          ]}
          settingKey="speedUnit"
        />
      </ScrollBody>
    </Screen>
  )
}

type SettingCardProps<Key extends keyof Settings> = {
  label: string
  options: SegmentOption<Settings[Key]>[]
  settingKey: Key
}

function SettingCard<Key extends keyof Settings>({ label, options, settingKey }: SettingCardProps<Key>): ReactNode {
  const { settingsStore } = useDependencies()
  const value = useSetting(settingKey)

  return (
    <Card>
      <AppText variant="bodyStrong">{label}</AppText>
      <SegmentedControl
        label={label}
        onChange={nextValue => settingsStore.setState({ [settingKey]: nextValue })}
        options={options}
        value={value}
      />
    </Card>
  )
}
