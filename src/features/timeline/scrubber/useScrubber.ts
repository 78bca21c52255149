import { useEffect, useMemo, useRef, useState } from 'react'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { TimelineEvent } from '@/types/calendar'
import type { Point } from '@/types/geometry'
import type { Period, TimeRange } from '@/types/time'
import { playHaptic } from '@/utils/haptics'
import { getPolylineLength } from '@/utils/polyline'
import { findSlotIndex, getSlotBounds, passesEventStart } from './slots'
import { findNearestPosition, followLine } from './trackLine'

/** A drag or long press addresses the line when it starts within this many points of it. */
export const LINE_TOUCH_RADIUS = 36

const ACTIVATION_DISTANCE = 8
/** The readout stays this long after the finger lifts. */
const READOUT_TIMEOUT_MS = 4000

export interface Scrubber {
  gesture: PanGesture
  fraction: SharedValue<number>
  /** Null while the scrubber is hidden. */
  slot: TimeRange | null
  hideScrubber: () => void
}

/** The marker moves on the UI thread; React renders only when it enters another slot. */
export const useScrubber = (
  line: readonly Point[],
  period: Period,
  events: readonly TimelineEvent[],
): Scrubber => {
  const bounds = useMemo(() => getSlotBounds(period), [period])
  const lineLength = useMemo(() => getPolylineLength(line), [line])
  const fraction = useSharedValue(0)
  const startFraction = useSharedValue<number | null>(null)
  const slotIndex = useSharedValue(-1)
  const [readout, setReadout] = useState<{ period: Period; slot: TimeRange } | null>(null)
  const hideTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(hideTimer.current), [])

  const getSlot = (index: number) => ({ start: bounds[index], end: bounds[index + 1] })
  const hideScrubber = () => setReadout(null)

  const showSlot = (index: number, previousIndex: number) => {
    clearTimeout(hideTimer.current)
    const isFirstSlot = previousIndex === -1
    if (isFirstSlot || passesEventStart(events, getSlot(previousIndex), getSlot(index))) {
      playHaptic('selection')
    }
    setReadout({ period, slot: getSlot(index) })
  }

  const scheduleHide = () => {
    hideTimer.current = setTimeout(hideScrubber, READOUT_TIMEOUT_MS)
  }

  const gesture = usePanGesture({
    testID: 'scrubber',
    minDistance: ACTIVATION_DISTANCE,
    onBegin: ({ x, y }) => {
      'worklet'
      const nearest = findNearestPosition(line, { x, y })
      startFraction.set(nearest.distance <= LINE_TOUCH_RADIUS ? nearest.fraction : null)
      slotIndex.set(-1)
    },
    onUpdate: ({ x, y }) => {
      'worklet'
      const origin = startFraction.get()
      if (origin === null) return
      const previousIndex = slotIndex.get()
      fraction.set(
        followLine(line, lineLength, previousIndex === -1 ? origin : fraction.get(), { x, y }),
      )
      const index = findSlotIndex(bounds, fraction.get())
      if (index === previousIndex) return
      slotIndex.set(index)
      scheduleOnRN(showSlot, index, previousIndex)
    },
    onDeactivate: () => {
      'worklet'
      if (slotIndex.get() !== -1) scheduleOnRN(scheduleHide)
    },
  })

  const slot = readout?.period === period ? readout.slot : null
  return { gesture, fraction, slot, hideScrubber }
}
