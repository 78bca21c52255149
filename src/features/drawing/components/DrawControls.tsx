import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { LineThumbnail } from '@/components/LineThumbnail'
import { Touchable } from '@/components/Touchable'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useRegionalSettings } from '@/store/appContext'
import { CONTENT_COLUMN, radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE, textStyles } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useFontScale } from '@/theme/useFontScale'
import type { Period } from '@/types/time'
import { getDrawingHint } from '../drawingHint'
import { PRESETS, type Preset } from '../presets'
import type { DrawingDraft } from '../useDrawingDraft'

const ACTION_HEIGHT = 60
const PREVIEW_HINT = 'Time runs from the ring to the arrow.'

interface DrawControlsProps {
  period: Period
  draft: DrawingDraft
  onChoosePreset: (preset: Preset) => void
}

/** Has the same height before and after the stroke, so that the canvas keeps its size. */
export const DrawControls = ({ period, draft, onChoosePreset }: DrawControlsProps) => {
  const colors = useColors()
  const regional = useRegionalSettings()
  const fontScale = useFontScale(BAR_MAX_FONT_SCALE)
  const isPreview = draft.points !== null
  useAnnouncement(isPreview ? 'Preview ready. Save it, or retry.' : null)
  const hint = isPreview ? PREVIEW_HINT : `One line, any shape. ${getDrawingHint(period, regional)}`

  return (
    <View style={styles.controls}>
      <View style={[styles.hint, { height: 2 * textStyles.footnote.lineHeight * fontScale }]}>
        <ErrorText message={draft.error} maxScale={BAR_MAX_FONT_SCALE} isCentered />
        {draft.error === null && (
          <AppText
            variant="footnote"
            color="textSecondary"
            maxScale={BAR_MAX_FONT_SCALE}
            isCentered>
            {hint}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {isPreview ? (
          <>
            <Button
              variant="secondary"
              label="Retry"
              onPress={draft.discardDraft}
              style={styles.button}
            />
            <Button label="Save" onPress={draft.saveDraft} style={styles.button} />
          </>
        ) : (
          PRESETS.map(preset => (
            <Touchable
              key={preset.name}
              aria-label={preset.name}
              accessibilityHint="Uses this shape instead of a drawn line"
              onPress={() => onChoosePreset(preset)}
              style={[styles.preset, { backgroundColor: colors.controlFill }]}>
              <LineThumbnail points={preset.points} size={34} />
            </Touchable>
          ))
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: 12,
  },
  hint: { justifyContent: 'flex-end' },
  actions: {
    height: ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  button: { flex: 1 },
  preset: {
    width: 56,
    height: 56,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
})
