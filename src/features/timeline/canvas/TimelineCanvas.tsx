import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated'
import { UnmirroredView } from '@/components/UnmirroredView'
import { useClockStore, useRegionalSettings } from '@/store/appContext'
import { formatTime } from '@/utils/dateFormat'
import { containsTime, getFraction } from '@/utils/timeRange'
import type { TimelineScene } from '../hooks/useTimelineScene'
import { placeNowMarker } from '../layout/nowMarker'
import { CanvasLayer } from './CanvasLayer'
import { LabelLayer } from './LabelLayer'
import { LineLayer } from './LineLayer'
import { MarkLayer } from './MarkLayer'
import { MovingLine } from './MovingLine'
import { NowBadge, NowTick } from './NowLayer'
import { ScaleLabels, ScaleTicks } from './ScaleLayer'
import { FADE, type Transition } from './transition'
import { useTransitionProgress } from './useTransitionProgress'

/** The progress range in which the finished picture replaces the moving line. */
const HANDOVER_RANGE = [0.9, 1]

interface TimelineCanvasProps {
  scene: TimelineScene
  /** Read once, when the canvas mounts. */
  transition?: Transition
}

/** Renders a scene. It is decorative: touches and screen readers are handled above it. */
export const TimelineCanvas = ({
  scene,
  transition: requestedTransition = FADE,
}: TimelineCanvasProps) => {
  const { layout, period, priorityTime } = scene
  const now = useClockStore(state => state.now)
  const regional = useRegionalSettings()
  const isMotionReduced = useReducedMotion()
  const [transition] = useState(isMotionReduced ? FADE : requestedTransition)
  const { progress, isLineMoving } = useTransitionProgress(transition.kind)
  const isFade = transition.kind === 'fade'

  const lineStyle = useAnimatedStyle(() => ({
    opacity: isFade ? 1 : interpolate(progress.get(), HANDOVER_RANGE, [0, 1], 'clamp'),
  }))
  const markStyle = useAnimatedStyle(() => ({
    opacity: isFade ? progress.get() : interpolate(progress.get(), HANDOVER_RANGE, [0, 1], 'clamp'),
  }))
  const movingLineStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), HANDOVER_RANGE, [1, 0], 'clamp'),
  }))

  const elapsedFraction = getFraction(period, now)
  const finishedTime = elapsedFraction === 1 ? Infinity : priorityTime
  const timeText = formatTime(now, regional)
  const nowMarker = containsTime(period, now)
    ? placeNowMarker(layout, elapsedFraction, timeText)
    : null
  const scaleMarks = nowMarker?.visibleScaleMarks ?? layout.scaleMarks

  return (
    <UnmirroredView aria-hidden style={styles.canvas}>
      {isLineMoving && (
        <Animated.View style={[StyleSheet.absoluteFill, movingLineStyle]}>
          <MovingLine layout={layout} transition={transition} progress={progress} />
        </Animated.View>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, lineStyle]}>
        <LineLayer layout={layout} elapsedFraction={elapsedFraction} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
        <CanvasLayer size={layout.viewport}>
          <ScaleTicks marks={scaleMarks} />
          <MarkLayer layout={layout} finishedTime={finishedTime} />
          {nowMarker && <NowTick tick={nowMarker.tick} />}
        </CanvasLayer>
        <ScaleLabels marks={scaleMarks} />
        <LabelLayer layout={layout} finishedTime={finishedTime} />
        {nowMarker?.badgeRect && <NowBadge rect={nowMarker.badgeRect} timeText={timeText} />}
      </Animated.View>
    </UnmirroredView>
  )
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
})
