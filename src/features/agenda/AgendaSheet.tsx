import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader'
import { Sheet, useCloseSheet } from '@/components/Sheet'
import { EventSheet } from '@/features/event/details/EventSheet'
import { spacing } from '@/theme/metrics'
import { useFontScale } from '@/theme/useFontScale'
import type { TimelineEvent } from '@/types/calendar'
import { findInitialIndex, type AgendaItem } from './agendaItems'
import { AgendaRow, getRowHeight } from './AgendaRow'

/** The sheet's handle and header. */
const CHROME_HEIGHT = 74
const MAX_HEIGHT_RATIO = 0.85

/** Returns the top of each row, followed by the total height. */
const getRowOffsets = (items: readonly AgendaItem[], fontScale: number): number[] => {
  const offsets = [0]
  items.forEach((item, index) => offsets.push(offsets[index] + getRowHeight(item, fontScale)))
  return offsets
}

const DoneAction = () => <HeaderAction label="Done" isPrimary onPress={useCloseSheet()} />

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
  const offsets = useMemo(() => getRowOffsets(items, fontScale), [items, fontScale])

  const fullHeight = CHROME_HEIGHT + offsets[items.length] + paddingBottom
  const height = Math.min(fullHeight, maxHeight)
  // The list cannot scroll beyond the row at which its end comes into view.
  const [initialIndex] = useState(() =>
    Math.min(
      findInitialIndex(items, Date.now()),
      offsets.filter(offset => offset <= fullHeight - height).length - 1,
    ),
  )
  const getItemLayout = (_: unknown, index: number) => ({
    index,
    offset: offsets[index],
    length: offsets[index + 1] - offsets[index],
  })
  const renderRow = ({ item, index }: { item: AgendaItem; index: number }) => (
    <AgendaRow
      item={item}
      height={getRowHeight(item, fontScale)}
      startsCard={items[index - 1]?.kind !== 'event'}
      endsCard={items[index + 1]?.kind !== 'event'}
      onPressEvent={setSelectedEvent}
    />
  )

  return (
    <Sheet accessibilityLabel={title} height={height} onClose={onClose}>
      <ScreenHeader title={title} trailing={<DoneAction />} />
      <BottomSheetFlatList
        data={items}
        renderItem={renderRow}
        getItemLayout={getItemLayout}
        initialScrollIndex={initialIndex}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      />
      {selectedEvent && <EventSheet event={selectedEvent} onClose={() => setSelectedEvent(null)} />}
    </Sheet>
  )
}
