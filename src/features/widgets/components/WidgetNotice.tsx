import PenLine from 'lucide-react-native/icons/pen-line'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { FormRow } from '@/components/FormRow'
import { Icon } from '@/components/Icon'
import { useDrawingStore } from '@/store/appContext'
import { MODE_NAMES, type Mode } from '@/types/mode'
import { useWidgetUpdater } from '../useWidgetUpdater'

interface WidgetNoticeProps {
  mode: Mode
  onDraw: () => void
}

/** Explains why the widgets of `mode` are outdated or empty. Renders nothing otherwise. */
export const WidgetNotice = ({ mode, onDraw }: WidgetNoticeProps) => {
  const hasFailed = useWidgetUpdater(state => state.hasFailed)
  const updateWidgets = useWidgetUpdater(state => state.updateWidgets)
  const hasDrawing = useDrawingStore(state => state.drawings[mode] !== undefined)

  if (hasFailed) {
    return (
      <Banner
        glyph={TriangleAlert}
        title="Couldn’t update widgets"
        message="They may be out of date."
        action={{ label: 'Try again', onPress: updateWidgets }}
      />
    )
  }
  if (hasDrawing) return null
  return (
    <Card>
      <FormRow
        label={`Draw your ${MODE_NAMES[mode]} line`}
        detail="Your events will appear along it."
        leading={<Icon glyph={PenLine} color="accent" />}
        onPress={onDraw}
      />
    </Card>
  )
}
