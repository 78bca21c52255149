import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import type { Size } from '@/types/geometry'

interface CanvasLayerProps extends PropsWithChildren {
  size: Size
}

/** An SVG that covers the canvas and receives no touches. Each one costs a bitmap on Android. */
export const CanvasLayer = ({ size, children }: CanvasLayerProps) => (
  <Svg width={size.width} height={size.height} style={styles.layer}>
    {children}
  </Svg>
)

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
})
