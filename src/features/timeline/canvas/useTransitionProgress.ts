import { useEffect, useState } from 'react'
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { CLAMPED_ENTRY_SPRING, REPOSITION_DURATION_MS } from '@/theme/motion'
import type { Transition } from './transition'

// The fade is what reduced motion substitutes for the other transitions, so it always runs.
const FADE_TIMING = { duration: REPOSITION_DURATION_MS, reduceMotion: ReduceMotion.Never }
const DRAW_TIMING = { duration: 1100, easing: Easing.inOut(Easing.quad) }

interface TransitionProgress {
  /** Runs from 0 to 1 once, after mounting. */
  progress: SharedValue<number>
  isLineMoving: boolean
}

export const useTransitionProgress = (kind: Transition['kind']): TransitionProgress => {
  const progress = useSharedValue(0)
  const [isLineMoving, setIsLineMoving] = useState(kind !== 'fade')

  useEffect(() => {
    const stopLine = () => setIsLineMoving(false)
    const handleEnd = () => {
      'worklet'
      scheduleOnRN(stopLine)
    }
    if (kind === 'fade') progress.set(withTiming(1, FADE_TIMING))
    else if (kind === 'morph') progress.set(withSpring(1, CLAMPED_ENTRY_SPRING, handleEnd))
    else progress.set(withTiming(1, DRAW_TIMING, handleEnd))
  }, [progress, kind])

  return { progress, isLineMoving }
}
