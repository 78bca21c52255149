import { useEffect } from 'react'
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { ENTRY_SPRING, REPOSITION_DURATION_MS } from '@/theme/motion'
import type { Transition } from './transition'

const DRAW_DURATION_MS = 1100

const ANIMATIONS = {
  // The fade is what reduced motion substitutes for the other two, so it always runs.
  fade: () => withTiming(1, { duration: REPOSITION_DURATION_MS, reduceMotion: ReduceMotion.Never }),
  morph: () => withSpring(1, { ...ENTRY_SPRING, overshootClamping: true }),
  draw: () => withTiming(1, { duration: DRAW_DURATION_MS, easing: Easing.inOut(Easing.quad) }),
}

/** Runs from 0 to 1 once, after mounting. */
export const useTransitionProgress = (kind: Transition['kind']): SharedValue<number> => {
  const progress = useSharedValue(0)
  useEffect(() => progress.set(ANIMATIONS[kind]()), [progress, kind])
  return progress
}
