import type { PropsWithChildren } from 'react'
import { StyleSheet, type LayoutChangeEvent } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { UnmirroredView } from '@/components/UnmirroredView'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { Size } from '@/types/geometry'
import { getPointAtFraction } from '@/utils/polyline'
import type { TimelineLayout } from '../layout/types'

const MARKER_SIZE = 22
/** Keeps the readout clear of the finger. */
const READOUT_OFFSET = 40
const MAX_READOUT_WIDTH = 300

interface ScrubberOverlayProps extends PropsWithChildren {
  layout: TimelineLayout
  fraction: SharedValue<number>
}

/** Moves the marker, and `children` above it, on the UI thread. */
export const ScrubberOverlay = ({
  layout: { line, viewport },
  fraction,
  children,
}: ScrubberOverlayProps) => {
  const colors = useColors()
  const position = useDerivedValue(() => getPointAtFraction(line, fraction.get()))
  const readoutSize = useSharedValue<Size | null>(null)

  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }))
  const readoutStyle = useAnimatedStyle(() => {
    const { x, y } = position.get()
    const { width, height } = readoutSize.get() ?? { width: 0, height: 0 }
    const topWhenAbove = y - READOUT_OFFSET - height
    return {
      opacity: width === 0 ? 0 : 1,
      transform: [
        { translateX: clamp(x - width / 2, spacing.sm, viewport.width - width - spacing.sm) },
        { translateY: topWhenAbove >= 0 ? topWhenAbove : y + READOUT_OFFSET },
      ],
    }
  })
  const measureReadout = ({ nativeEvent }: LayoutChangeEvent) =>
    readoutSize.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })

  const markerColors = { borderColor: colors.accent, backgroundColor: colors.background }
  const maxWidth = Math.min(MAX_READOUT_WIDTH, viewport.width - 2 * spacing.sm)
  return (
    <UnmirroredView style={styles.overlay}>
      <Animated.View testID="scrubber-marker" style={[styles.marker, markerColors, markerStyle]} />
      <Animated.View onLayout={measureReadout} style={[styles.readout, { maxWidth }, readoutStyle]}>
        {children}
      </Animated.View>
    </UnmirroredView>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 4,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  readout: { position: 'absolute', left: 0, top: 0 },
})
