import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Point } from '@/types/geometry'

interface StrokeHandlers {
  onStart: () => void
  onFinish: (touchPoints: Point[]) => void
}

export interface StrokeGesture {
  gesture: PanGesture
  /** SVG path data of the stroke so far. It stays until the next stroke starts. */
  path: SharedValue<string>
}

/**
 * Records the first finger's stroke on the UI thread. It filters touches by pointer id, because
 * `maxPointers: 1` cancels the stroke on Android and the pan's own position follows other fingers.
 */
export const useStrokeGesture = ({ onStart, onFinish }: StrokeHandlers): StrokeGesture => {
  const pointerId = useSharedValue<number | null>(null)
  const touchPoints = useSharedValue<Point[]>([])
  const path = useSharedValue('')

  const findPrimaryTouch = (event: GestureTouchEvent) => {
    'worklet'
    return event.changedTouches.find(touch => touch.id === pointerId.get())
  }

  const appendPoint = ({ x, y }: Point) => {
    'worklet'
    touchPoints.get().push({ x, y })
    path.set(`${path.get()}${path.get() === '' ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
  }

  const gesture = usePanGesture({
    testID: 'stroke',
    minDistance: 0,
    onTouchesDown: event => {
      'worklet'
      if (pointerId.get() !== null) return
      const [touch] = event.changedTouches
      pointerId.set(touch.id)
      touchPoints.set([])
      path.set('')
      appendPoint(touch)
      scheduleOnRN(onStart)
    },
    onTouchesMove: event => {
      'worklet'
      const touch = findPrimaryTouch(event)
      if (touch) appendPoint(touch)
    },
    onTouchesUp: event => {
      'worklet'
      const touch = findPrimaryTouch(event)
      if (!touch) return
      appendPoint(touch)
      pointerId.set(null)
      scheduleOnRN(onFinish, touchPoints.get().slice())
    },
    onTouchesCancel: event => {
      'worklet'
      if (!findPrimaryTouch(event)) return
      pointerId.set(null)
      path.set('')
    },
  })

  return { gesture, path }
}
