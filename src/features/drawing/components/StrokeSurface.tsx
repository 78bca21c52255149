import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useAnimatedProps } from 'react-native-reanimated'
import { AnimatedPath, ROUND_STROKE } from '@/components/StrokePath'
import { CanvasLayer } from '@/features/timeline/canvas/CanvasLayer'
import { useColors } from '@/theme/useColors'
import type { Point, Size } from '@/types/geometry'
import { useStrokeGesture } from '../useStrokeGesture'

interface StrokeSurfaceProps {
  size: Size
  onStart: () => void
  onFinish: (touchPoints: Point[], canvas: Size) => void
}

/** Receives the finger and shows the live stroke, without a React render per touch move. */
export const StrokeSurface = ({ size, onStart, onFinish }: StrokeSurfaceProps) => {
  const colors = useColors()
  const { gesture, path } = useStrokeGesture({
    onStart,
    onFinish: touchPoints => onFinish(touchPoints, size),
  })
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }))

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing area. Draw with one finger, or choose a shape below."
        style={styles.surface}>
        <CanvasLayer size={size}>
          <AnimatedPath
            {...ROUND_STROKE}
            testID="live-stroke"
            stroke={colors.lineRemaining}
            strokeWidth={3}
            animatedProps={animatedProps}
          />
        </CanvasLayer>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
})
