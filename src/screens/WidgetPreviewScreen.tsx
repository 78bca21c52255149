import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CardColorContext } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { WidgetGallery } from '@/features/widgets/components/WidgetGallery'
import { WidgetHelp } from '@/features/widgets/components/WidgetHelp'
import { WidgetNotice } from '@/features/widgets/components/WidgetNotice'
import { useWidgetUpdater } from '@/features/widgets/useWidgetUpdater'
import { useTimelineStore } from '@/store/appContext'
import { CONTENT_COLUMN, spacing } from '@/theme/metrics'
import { MODE_NAMES, MODES, type Mode } from '@/types/mode'
import type { ScreenProps } from '@/types/navigation'

export const WidgetPreviewScreen = ({ navigation }: ScreenProps<'WidgetPreview'>) => {
  const [mode, setMode] = useState<Mode>('day')
  const record = useWidgetUpdater(state => state.records[mode])
  const hasFailed = useWidgetUpdater(state => state.hasFailed)
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  const showToday = useTimelineStore(state => state.showToday)

  const openDraw = () => {
    showToday(mode)
    navigation.navigate('Draw')
  }

  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM}>
      <ScreenHeader
        title="Widgets"
        leading={
          <IconButton
            glyph={ChevronLeft}
            size={26}
            color="accent"
            isDirectional
            accessibilityLabel="Back"
            onPress={navigation.goBack}
          />
        }
      />
      <View style={styles.column}>
        <SegmentedControl
          values={MODES}
          labels={MODE_NAMES}
          selectedValue={mode}
          onChange={setMode}
        />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}>
        <CardColorContext value="controlFill">
          <WidgetNotice mode={mode} onDraw={openDraw} />
          {(record || !hasFailed) && <WidgetGallery record={record} />}
          <WidgetHelp />
        </CardColorContext>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: spacing.md },
  content: { gap: spacing.md, paddingTop: spacing.sm },
})
