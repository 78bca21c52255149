import { StyleSheet, View } from 'react-native'
import { getVisibleColor } from '@/theme/contrast'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

interface ColorSwatchProps {
  color: string
  /** A `bar` stretches to the height of its row. */
  shape?: 'dot' | 'bar'
}

/** Shows a calendar colour, adjusted to stay visible on a card. */
export const ColorSwatch = ({ color, shape = 'dot' }: ColorSwatchProps) => {
  const { sheetCard } = useColors()
  return <View style={[styles[shape], { backgroundColor: getVisibleColor(color, sheetCard) }]} />
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: radii.pill },
})
