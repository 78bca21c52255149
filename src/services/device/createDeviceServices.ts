import AsyncStorage from '@react-native-async-storage/async-storage'
import { getTimeZone } from 'react-native-localize'
import type { Services } from '@/services/Services'
import calendarModule from '@/specs/NativeMeanderCalendar'
import widgetsModule from '@/specs/NativeMeanderWidgets'
import { createCalendarGateway } from './calendar/createCalendarGateway'
import { androidConventions, iosConventions } from './calendar/platformConventions'
import { createSystemGateway } from './createSystemGateway'
import { DialogDatePicker } from './DialogDatePicker'
import { InlineDatePicker } from './InlineDatePicker'

const PLATFORM_ADAPTERS = {
  ios: { conventions: iosConventions, DatePicker: InlineDatePicker },
  android: { conventions: androidConventions, DatePicker: DialogDatePicker },
}

export const createDeviceServices = (): Services => {
  const system = createSystemGateway()
  const { conventions, DatePicker } = PLATFORM_ADAPTERS[system.platform]
  return {
    calendar: createCalendarGateway(calendarModule, conventions, getTimeZone),
    widgets: {
      writeRecord: record => widgetsModule.writeRecord(record.mode, JSON.stringify(record)),
    },
    system,
    // The default instance is the one that iOS excludes from backup.
    storage: AsyncStorage,
    DatePicker,
  }
}
