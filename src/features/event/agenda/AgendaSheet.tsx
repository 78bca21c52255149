import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Sheet } from '@/components/Sheet'
import { SheetDoneAction } from '@/components/SheetDoneAction'
import { TextButton } from '@/components/TextButton'
import { useClockStore } from '@/store/appContext'
import { spacing } from '@/theme/metrics'
import { useFontScale } from '@/theme/useFontScale'
import type { TimelineEvent } from '@/types/calendar'
import { EventSheet } from '../details/EventSheet'
import { countPastItems, type AgendaItem } from './agendaItems'
import { AgendaRow, getRowHeight } from './AgendaRow'

const HANDLE_AND_HEADER_HEIGHT = 74
const MAX_HEIGHT_RATIO = 0.85

interface AgendaSheetProps {
  title: string
  items: readonly AgendaItem[]
  onClose: () => void
}

/** A virtualised list of events. An event opens in a second sheet, so the list keeps its position. */
export const AgendaSheet = ({ title, items, onClose }: AgendaSheetProps) => {
  const fontScale = useFontScale()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  const [selectedEvent, setSelectedEvent] = useState<TimelineEvent | null>(null)
  const listHeight = useMemo(
    () => items.reduce((sum, item) => sum + getRowHeight(item, fontScale), 0),
    [items, fontScale],
  )
  const fullHeight = HANDLE_AND_HEADER_HEIGHT + listHeight + paddingBottom

  // A long list starts at today. An initial scroll position would not hold, because the sheet
  // keeps its list at the top while it opens.
  const [showsPast, setShowsPast] = useState(fullHeight <= maxHeight)
  const skippedCount = useClockStore(state => (showsPast ? 0 : countPastItems(items, state.now)))
  const shownItems = useMemo(() => items.slice(skippedCount), [items, skippedCount])

  const renderRow = ({ item, index }: { item: AgendaItem; index: number }) => (
    <AgendaRow
      item={item}
      height={getRowHeight(item, fontScale)}
      startsCard={shownItems[index - 1]?.kind !== 'event'}
      endsCard={shownItems[index + 1]?.kind !== 'event'}
      onPressEvent={setSelectedEvent}
    />
  )
  const pastButton = (
    <View style={styles.pastButton}>
      <TextButton variant="subtitle" label="Show earlier days" onPress={() => setShowsPast(true)} />
    </View>
  )

  return (
    <Sheet accessibilityLabel={title} height={Math.min(fullHeight, maxHeight)} onClose={onClose}>
      <ScreenHeader title={title} trailing={<SheetDoneAction />} />
      <BottomSheetFlatList
        data={shownItems}
        renderItem={renderRow}
        ListHeaderComponent={skippedCount > 0 ? pastButton : undefined}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      />
      {selectedEvent && <EventSheet event={selectedEvent} onClose={() => setSelectedEvent(null)} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  pastButton: { alignItems: 'center' },
})
