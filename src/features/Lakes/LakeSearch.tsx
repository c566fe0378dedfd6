import { IconButton } from '@components/Buttons/IconButton'
import { TextField } from '@components/Fields/TextField'
import { Divider } from '@components/Lists/Divider'
import { Banner } from '@components/States/Banner'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { SPACING } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { useTheme } from '@hooks/useTheme'
import { FlashList } from '@shopify/flash-list'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLakeSearch } from './hooks/useLakeSearch'
import { LakeRow } from './LakeRow'

const MAX_SEARCH_TEXT_LENGTH = 100

type LakeSearchProps = { onSelect: (lake: Lake) => void }

export function LakeSearch({ onSelect }: LakeSearchProps): ReactNode {
  const { colors } = useTheme()
  const [searchText, setSearchText] = useState('')

  return (
    <>
      <View style={styles.field}>
        <TextField
          autoCorrect={false}
          autoFocus
          isLabelHidden
          label="Lake name"
          leading={<Search color={colors.textMuted} size={20} />}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          onChangeText={setSearchText}
          placeholder="Search by lake name"
          returnKeyType="search"
          trailing={
            searchText !== '' && (
              <IconButton
                color="textMuted"
                icon={X}
                label="Clear search"
                onPress={() => setSearchText('')}
                style={styles.clearButton}
              />
            )
          }
          value={searchText}
        />
      </View>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.results}>
        <LakeResults onSelect={onSelect} searchText={searchText} />
      </KeyboardAvoidingView>
    </>
  )
}

type LakeResultsProps = LakeSearchProps & { searchText: string }

function LakeResults({ onSelect, searchText }: LakeResultsProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { error, isLoading, isLocalOnly, lakes, retrySearch } = useLakeSearch(searchText)

  if (lakes.length === 0 && isLoading) {
    return <ListSkeleton />
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg, paddingHorizontal: SPACING.lg }}
      data={lakes}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={lake => lake.id}
      ListEmptyComponent={
        error ? (
          <ErrorState error={error} onRetry={retrySearch} />
        ) : (
          <EmptyState
            description="Check the spelling, or try part of the name. Your lake may not be on Covewatch yet."
            icon={SearchX}
            title="No lakes found"
          />
        )
      }
      ListHeaderComponent={
        isLocalOnly && lakes.length > 0 ? (
          <Banner icon={CloudOff} title="Offline – showing lakes saved on this phone" tone="info" />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <LakeRow lake={item} onPress={() => onSelect(item)} />}
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
  field: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  results: { flex: 1 }
})
