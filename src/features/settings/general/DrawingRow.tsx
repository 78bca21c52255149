import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet, View } from 'react-native'
import { FormRow } from '@/components/FormRow'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { LineThumbnail } from '@/components/LineThumbnail'
import { TextButton } from '@/components/TextButton'
import { useDrawingStore } from '@/store/appContext'
import { useIsLargeText } from '@/theme/useFontScale'
import { MODE_NAMES, type Mode } from '@/types/mode'
import { useClearDrawing } from './useClearDrawing'

interface DrawingRowProps {
  mode: Mode
  onDraw: (mode: Mode) => void
}

export const DrawingRow = ({ mode, onDraw }: DrawingRowProps) => {
  const drawing = useDrawingStore(state => state.drawings[mode])
  const clearDrawing = useClearDrawing(mode)
  const isLargeText = useIsLargeText()
  const modeName = MODE_NAMES[mode]
  const action = drawing
    ? { label: 'Clear drawing', color: 'destructive' as const, onPress: clearDrawing }
    : { label: 'Draw a line', onPress: () => onDraw(mode) }
  const thumbnail = drawing ? (
    <LineThumbnail points={drawing.points} size={24} />
  ) : (
    <Icon glyph={Pencil} size={16} color="textSecondary" />
  )

  // One button serves both states, so it keeps screen-reader focus after clearing.
  return (
    <FormRow label={modeName} leading={<IconTile>{thumbnail}</IconTile>}>
      <View style={isLargeText && styles.stacked}>
        <TextButton {...action} accessibilityLabel={`${action.label} for ${modeName}`} />
      </View>
    </FormRow>
  )
}

const styles = StyleSheet.create({
  stacked: { width: '100%' },
})
