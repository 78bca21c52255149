import { StyleSheet, View } from 'react-native'
import { UnmirroredView } from '@/components/UnmirroredView'
import { TimelineCanvas } from '@/features/timeline/canvas/TimelineCanvas'
import { useTimelineScene } from '@/features/timeline/hooks/useTimelineScene'
import { useDrawingStore } from '@/store/appContext'
import { useRangeEvents } from '@/store/useRangeEvents'
import type { Size } from '@/types/geometry'
import type { Period } from '@/types/time'
import type { DrawingDraft } from '../useDrawingDraft'
import { CanvasBackground } from './CanvasBackground'
import { StrokeSurface } from './StrokeSurface'

interface DrawCanvasProps {
  size: Size
  period: Period
  draft: DrawingDraft
}

/** Takes a stroke, then previews it with the period's events in place. */
export const DrawCanvas = ({ size, period, draft }: DrawCanvasProps) => {
  const previousPoints = useDrawingStore(state => state.drawings[period.mode]?.points)
  const { events } = useRangeEvents(period.extent)
  const scene = useTimelineScene({
    points: draft.points,
    fit: 'canvas',
    period,
    events,
    viewport: size,
  })

  return (
    <UnmirroredView style={styles.canvas}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CanvasBackground size={size} previousPoints={scene ? undefined : previousPoints} />
      </View>
      {scene ? (
        <TimelineCanvas scene={scene} />
      ) : (
        <StrokeSurface size={size} onStart={draft.startStroke} onFinish={draft.finishStroke} />
      )}
    </UnmirroredView>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
})
