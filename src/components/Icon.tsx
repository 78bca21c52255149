import type { LucideIcon } from 'lucide-react-native'
import { I18nManager, StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useColors'

export type IconGlyph = LucideIcon

export interface IconProps {
  glyph: IconGlyph
  size?: number
  color?: ColorName
  /** Mirrors the glyph in right-to-left layouts. */
  isDirectional?: boolean
}

export const Icon = ({
  glyph: Glyph,
  size = 20,
  color = 'textPrimary',
  isDirectional,
}: IconProps) => {
  const colors = useColors()
  const icon = <Glyph size={size} color={colors[color]} />
  return isDirectional && I18nManager.isRTL ? <View style={styles.mirrored}>{icon}</View> : icon
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
})
