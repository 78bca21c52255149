import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Touchable } from './Touchable'
import { useCloseSheet } from './useCloseSheet'

/** The library's own backdrop button has no action for screen readers. */
export const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.4}
    pressBehavior="none"
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}>
    <Touchable aria-label="Close" onPress={useCloseSheet()} style={StyleSheet.absoluteFill} />
  </BottomSheetBackdrop>
)

export const Background = ({ style }: BottomSheetBackgroundProps) => {
  const colors = useColors()
  return <View style={[style, styles.background, { backgroundColor: colors.sheetBackground }]} />
}

export const Handle = () => {
  const colors = useColors()
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.separator }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleIndicator: { width: 36, height: 5, borderRadius: radii.pill },
})
