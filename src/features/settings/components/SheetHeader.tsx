import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/theme/metrics'

/** A `ScreenHeader` inside `SheetContent`, whose padding it cancels. */
export const SheetHeader = (props: ComponentProps<typeof ScreenHeader>) => (
  <View style={styles.header}>
    <ScreenHeader {...props} />
  </View>
)

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
})
