import { I18nManager } from 'react-native'
import { usePanGesture, type PanGesture, type PanGestureConfig } from 'react-native-gesture-handler'

interface PageSwipeOptions extends Pick<
  PanGestureConfig,
  'activeOffsetX' | 'failOffsetY' | 'testID'
> {
  /** A shorter swipe, in points, does not page. */
  minSwipeDistance: number
  /** Receives 1 for a swipe against the reading direction, and -1 for one along it. */
  onShift: (pageCount: number) => void
}

export const usePageSwipe = ({
  minSwipeDistance,
  onShift,
  activeOffsetX,
  failOffsetY,
  testID,
}: PageSwipeOptions): PanGesture =>
  usePanGesture({
    activeOffsetX,
    failOffsetY,
    testID,
    runOnJS: true,
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < minSwipeDistance) return
      const isForward = I18nManager.isRTL ? translationX > 0 : translationX < 0
      onShift(isForward ? 1 : -1)
    },
  })
