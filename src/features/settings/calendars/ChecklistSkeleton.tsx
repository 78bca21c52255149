import { StyleSheet, View } from 'react-native'
import { radii, CARD_ROW } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Section } from '../components/Section'

const TITLE_WIDTHS = [120, 168, 88]

export const ChecklistSkeleton = () => {
  const fill = { backgroundColor: useColors().cardControlFill }
  return (
    <Section title="Loading calendars…">
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.checkbox, fill]} />
          <View style={[styles.title, fill, { width }]} />
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: CARD_ROW,
  checkbox: { width: 22, height: 22, borderRadius: radii.pill },
  title: { height: 12, borderRadius: radii.pill },
})
