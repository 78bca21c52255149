import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useViewSize } from '@/components/useViewSize'
import { useClockStore, useDrawingStore } from '@/store/appContext'
import type { RangeEvents } from '@/store/useRangeEvents'
import type { Period } from '@/types/time'
import { TimelineCanvas } from '../canvas/TimelineCanvas'
import { useCanvasTransition } from '../hooks/useCanvasTransition'
import { useTimelineScene } from '../hooks/useTimelineScene'
import { describePeriod } from '../periodText'
import { AccessibleDots } from './AccessibleDots'
import { AllDayRow, useAllDayRowHeight } from './AllDayRow'
import { CanvasGestures, type CanvasActions } from './CanvasGestures'
import { DrawPrompt } from './DrawPrompt'

interface TimelineBodyProps extends CanvasActions {
  period: Period
  rangeEvents: RangeEvents
  onDraw: () => void
}

export const TimelineBody = ({
  period,
  rangeEvents,
  onDraw,
  onSelectEvents,
  onAddEventAt,
}: TimelineBodyProps) => {
  const { mode } = period
  const { events, status } = rangeEvents
  const drawing = useDrawingStore(state => state.drawings[mode])
  const summary = useClockStore(({ now, regional }) =>
    describePeriod(period, rangeEvents, now, regional),
  )
  const isFocused = useIsFocused()
  useAnnouncement(isFocused && status !== 'loading' ? summary : null)

  // The all-day row is inside the measured view, so that a mode change needs no second layout.
  const [size, handleLayout] = useViewSize()
  const rowHeight = useAllDayRowHeight()
  const canvasTop = mode === 'day' ? rowHeight : 0
  const viewport = useMemo(
    () => size && { ...size, height: size.height - canvasTop },
    [size, canvasTop],
  )
  const scene = useTimelineScene({
    points: drawing?.points ?? null,
    fit: 'bounds',
    period,
    events,
    viewport,
  })
  // The picture is committed first; its invisible buttons follow in an interruptible render.
  const deferredScene = useDeferredValue(scene)
  const deferredSummary = useDeferredValue(summary)
  const transition = useCanvasTransition({ mode, drawing, line: scene?.layout.line, canvasTop })

  return (
    <View testID="timeline-body" onLayout={handleLayout} style={styles.fill}>
      {drawing && mode === 'day' && (
        <AllDayRow period={period} events={events} onSelectEvents={onSelectEvents} />
      )}
      {!drawing && <DrawPrompt mode={mode} availableHeight={size?.height ?? 0} onDraw={onDraw} />}
      {scene && (
        <View testID="timeline-canvas" style={styles.fill}>
          <CanvasGestures
            scene={scene}
            isComplete={status === 'ready'}
            onSelectEvents={onSelectEvents}
            onAddEventAt={onAddEventAt}>
            <TimelineCanvas
              key={`${mode}/${period.start}/${drawing?.updatedAt}`}
              scene={scene}
              transition={transition}
            />
            {deferredScene && (
              <AccessibleDots
                scene={deferredScene}
                summary={deferredSummary}
                onSelectEvents={onSelectEvents}
              />
            )}
          </CanvasGestures>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
