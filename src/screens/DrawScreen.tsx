import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader'
import { useCloseAfterSave } from '@/components/useCloseAfterSave'
import { useViewSize } from '@/components/useViewSize'
import { DrawCanvas } from '@/features/drawing/components/DrawCanvas'
import { DrawControls } from '@/features/drawing/components/DrawControls'
import { toPresetStroke, type Preset } from '@/features/drawing/presets'
import { useDrawingDraft } from '@/features/drawing/useDrawingDraft'
import { useSelectedPeriod } from '@/features/timeline/hooks/useSelectedPeriod'
import { useServices } from '@/store/appContext'
import { useRestartBlock } from '@/store/timeZoneRestart'
import type { ScreenProps } from '@/types/navigation'

/** Android reserves the screen edges for Back, so the canvas starts inside them. */
const CANVAS_INSETS = { android: 32, ios: 0 }

export const DrawScreen = ({ navigation }: ScreenProps<'Draw'>) => {
  const { platform } = useServices().system
  const period = useSelectedPeriod()
  const [size, handleLayout] = useViewSize()
  const draft = useDrawingDraft(period.mode)
  useCloseAfterSave(draft.isSaved)
  useRestartBlock()

  const choosePreset = (preset: Preset) => {
    if (size) draft.finishStroke(toPresetStroke(preset, size), size)
  }

  return (
    <Screen>
      <ScreenHeader
        title={`Draw your ${period.mode}`}
        leading={<HeaderAction label="Cancel" onPress={navigation.goBack} />}
        trailing={
          draft.points && (
            <IconButton
              glyph={ArrowRightLeft}
              color="accent"
              accessibilityLabel="Reverse direction"
              onPress={draft.reverseDraft}
            />
          )
        }
      />
      <View
        testID="draw-canvas"
        onLayout={handleLayout}
        style={[styles.canvas, { marginHorizontal: CANVAS_INSETS[platform] }]}>
        {size && <DrawCanvas size={size} period={period} draft={draft} />}
      </View>
      <DrawControls period={period} draft={draft} onChoosePreset={choosePreset} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
})
