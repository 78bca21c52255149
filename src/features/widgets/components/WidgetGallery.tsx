import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useClockStore, useServices } from '@/store/appContext'
import { radii, spacing } from '@/theme/metrics'
import { wallpaperColors } from '@/theme/widgetColors'
import type { WidgetRecord, WidgetSize } from '@/types/widget'
import { selectContent } from '../render/selectContent'
import { WIDGET_DIMENSIONS } from '../widgetSizes'
import { WidgetView } from './WidgetView'

const SIZE_NAMES: Record<WidgetSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  lockScreen: 'Lock Screen',
}

const WALLPAPER_PADDING = 12

/** The screen's margin and the wallpaper's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.md + WALLPAPER_PADDING)

interface WidgetGalleryProps {
  /** Undefined until the first build. */
  record: WidgetRecord | undefined
}

/** Every widget size of one mode, on a wallpaper. */
export const WidgetGallery = ({ record }: WidgetGalleryProps) => {
  const now = useClockStore(state => state.now)
  const { platform } = useServices().system
  const homeAppearance = useColorScheme() === 'dark' ? 'dark' : 'light'
  const { width } = useWindowDimensions()
  const scale = Math.min(1, (width - HORIZONTAL_INSET) / WIDGET_DIMENSIONS.large.width)
  const content = record ? selectContent(record, now) : null

  const renderWidget = (size: WidgetSize) => (
    <View style={[styles.item, { width: WIDGET_DIMENSIONS[size].width * scale }]}>
      <View style={[styles.slot, { minHeight: WIDGET_DIMENSIONS.small.height * scale }]}>
        <WidgetView
          content={content}
          size={size}
          name={`${SIZE_NAMES[size]} widget`}
          appearance={size === 'lockScreen' ? 'monochrome' : homeAppearance}
          scale={scale}
          now={now}
        />
      </View>
      <AppText aria-hidden variant="footnote" isCentered style={styles.caption}>
        {SIZE_NAMES[size]}
      </AppText>
    </View>
  )

  return (
    <View style={styles.wallpaper}>
      <View style={[styles.row, { gap: 20 * scale }]}>
        {renderWidget('small')}
        {/* Android shows the home sizes on its lock screen. */}
        {platform === 'ios' && renderWidget('lockScreen')}
      </View>
      {renderWidget('medium')}
      {renderWidget('large')}
    </View>
  )
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    gap: 12,
    padding: WALLPAPER_PADDING,
    borderRadius: radii.sheet + spacing.sm,
    backgroundColor: wallpaperColors.background,
  },
  row: { flexDirection: 'row' },
  item: { gap: 6 },
  slot: { justifyContent: 'center' },
  caption: { color: wallpaperColors.text },
})
