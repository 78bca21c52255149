import CircleX from 'lucide-react-native/icons/circle-x'
import Search from 'lucide-react-native/icons/search'
import { Keyboard, StyleSheet, TextInput, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { HeaderAction } from '@/components/ScreenHeader'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useInputStyle } from '@/theme/useInputStyle'

const LABEL = 'Search calendars'

interface SearchFieldProps {
  /** Null while no search is active. Focus starts a search, and Cancel ends it. */
  query: string | null
  onChange: (query: string | null) => void
}

export const SearchField = ({ query, onChange }: SearchFieldProps) => {
  const colors = useColors()
  const inputStyle = useInputStyle('body', BAR_MAX_FONT_SCALE)
  const cancelSearch = () => {
    Keyboard.dismiss()
    onChange(null)
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { backgroundColor: colors.controlFill }]}>
        <Icon glyph={Search} size={18} color="textSecondary" />
        <TextInput
          role="searchbox"
          aria-label={LABEL}
          placeholder={LABEL}
          placeholderTextColor={colors.textSecondary}
          value={query ?? ''}
          onChangeText={onChange}
          onFocus={() => onChange(query ?? '')}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, inputStyle]}
        />
        {!!query && (
          <IconButton
            glyph={CircleX}
            size={18}
            color="textSecondary"
            accessibilityLabel="Clear search"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {query !== null && <HeaderAction label="Cancel" onPress={cancelSearch} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: spacing.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 12,
    borderRadius: radii.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
})
