import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { FormRow } from '@/components/FormRow'
import { useServices } from '@/store/appContext'
import { spacing } from '@/theme/metrics'

const HELP_TOPICS = {
  ios: [
    {
      label: 'Home Screen',
      detail: 'Touch and hold the background, tap Edit or +, then find Meander and pick a size.',
    },
    {
      label: 'Lock Screen',
      detail:
        'Touch and hold it, tap Customize, then tap the area under the clock and pick Meander.',
    },
    {
      label: 'Day, Week, Month or Year',
      detail: 'Touch and hold the widget, then tap Edit Widget. Each widget keeps its own choice.',
    },
  ],
  android: [
    {
      label: 'Home screen',
      detail: 'Touch and hold the background, tap Widgets, then drag one from Meander into place.',
    },
    {
      label: 'Lock screen',
      detail: 'If your phone has lock screen widgets, add Meander from their edit screen.',
    },
    {
      label: 'Day, Week, Month or Year',
      detail: 'Touch and hold the widget, then tap the pencil. Each widget keeps its own choice.',
    },
  ],
}

export const WidgetHelp = () => {
  const { platform } = useServices().system
  return (
    <View style={styles.help}>
      <AppText role="heading" variant="heading" style={styles.inset}>
        Add a widget
      </AppText>
      <Card>
        {HELP_TOPICS[platform].map(topic => (
          <FormRow key={topic.label} {...topic} />
        ))}
      </Card>
      <AppText variant="footnote" color="textSecondary" style={styles.inset}>
        Widgets keep up with the time on their own, for two weeks after you last opened Meander.
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  help: { gap: spacing.sm, paddingTop: spacing.sm },
  inset: { paddingHorizontal: spacing.md },
})
