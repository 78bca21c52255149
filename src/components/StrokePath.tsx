import Animated from 'react-native-reanimated'
import { Path, type PathProps } from 'react-native-svg'

/** Props of an open path with round caps and joins. */
export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const

export const StrokePath = (props: PathProps) => <Path {...ROUND_STROKE} {...props} />

export const AnimatedPath = Animated.createAnimatedComponent(Path)
