import { AppText } from '@components/AppText'
import { ChipButton } from '@components/Buttons/ChipButton'
import { RadioRow } from '@components/Fields/RadioRow'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import type { LocalCatch } from '@domain/entities/Catch'
import { listFilterOptions, type CatchFilter } from '@domain/entities/CatchFilter'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

const FILTER_TEXTS = {
  lake: { allLabel: 'All lakes', title: 'Lake' },
  species: { allLabel: 'All species', title: 'Species' }
}

type FilterChipProps = {
  catches: LocalCatch[]
  field: keyof CatchFilter
  filter: CatchFilter
  onChange: (filter: CatchFilter) => void
}

export function FilterChip({ catches, field, filter, onChange }: FilterChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { allLabel, title } = FILTER_TEXTS[field]
  const options = [{ catchCount: catches.length, key: null, label: allLabel }, ...listFilterOptions(catches, field)]

  function selectOption(key: string | null): void {
    setIsSheetOpen(false)
    onChange({ ...filter, [field]: key })
  }

  return (
    <>
      <ChipButton
        isActive={filter[field] !== null}
        label={options.find(({ key }) => key === filter[field])?.label ?? title}
        onPress={() => setIsSheetOpen(true)}
        trailingIcon={ChevronDown}
      />
      {isSheetOpen && (
        <ModalSheet onClose={() => setIsSheetOpen(false)} title={title}>
          <View role="radiogroup">
            {options.map(({ catchCount, key, label }) => (
              <RadioRow
                isSelected={key === filter[field]}
                key={key ?? ''}
                onSelect={() => selectOption(key)}
                trailing={<AppText color="textMuted">{catchCount}</AppText>}
              >
                <AppText>{label}</AppText>
              </RadioRow>
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  )
}
