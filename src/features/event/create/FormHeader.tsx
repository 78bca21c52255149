import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/theme/metrics'
import type { SaveStatus } from './useSaveEvent'

interface FormHeaderProps {
  saveStatus: SaveStatus
  hasCalendar: boolean
  onSave: () => void
}

export const FormHeader = ({ saveStatus, hasCalendar, onSave }: FormHeaderProps) => {
  const navigation = useNavigation()
  const isBusy = saveStatus === 'saving' || saveStatus === 'saved'
  return (
    <>
      <ScreenHeader
        title="New event"
        leading={
          <HeaderAction label="Cancel" disabled={isBusy} onPress={() => navigation.goBack()} />
        }
        trailing={
          <HeaderAction
            label={isBusy ? 'Saving…' : 'Save'}
            isPrimary
            disabled={isBusy || !hasCalendar}
            onPress={onSave}
          />
        }
      />
      {saveStatus === 'failed' && hasCalendar && (
        <View style={styles.banner}>
          <Banner
            glyph={TriangleAlert}
            title="Couldn’t save the event"
            message="Everything you entered is still here."
            action={{ label: 'Try again', onPress: onSave }}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
