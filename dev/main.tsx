import AsyncStorage from '@react-native-async-storage/async-storage'
import { createRoot } from 'react-dom/client'
import { StyleSheet, View } from 'react-native'
import type { Services } from '@/services/Services'
import { App } from '../App'
import { FakeCalendarGateway } from '../test/FakeCalendarGateway'
import { writeSeedToStorage } from '../test/seed'
import { createPreviewSystem } from './createPreviewSystem'
import { emulatePhone } from './emulatePhone'
import { PreviewDatePicker } from './PreviewDatePicker'
import type { PreviewSeed } from './previewInterface'
import { previewWidgetBridge } from './previewWidgetBridge'
import { createSampleCalendar } from './sampleCalendar'
import { suppressStrayClicks } from './suppressStrayClicks'

const styles = StyleSheet.create({
  root: { flex: 1 },
})

const startPreview = async (seed: PreviewSeed): Promise<void> => {
  const device = seed.device ?? {}
  await emulatePhone(device)
  suppressStrayClicks()
  if ((await AsyncStorage.getAllKeys()).length === 0) await writeSeedToStorage(AsyncStorage, seed)

  const calendar = new FakeCalendarGateway(seed)
  window.previewCalendar = calendar
  const services: Services = {
    calendar,
    widgets: previewWidgetBridge,
    system: createPreviewSystem(calendar, device),
    storage: AsyncStorage,
    DatePicker: PreviewDatePicker,
  }

  // react-native-web takes the layout direction from `dir`, which React Native's types omit.
  const webProps = { dir: document.body.dir }
  createRoot(document.getElementById('root')!).render(
    <View {...webProps} style={styles.root}>
      <App services={services} />
    </View>,
  )
}

startPreview(window.previewSeed ?? createSampleCalendar(new Date()))
