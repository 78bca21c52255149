import { StyleSheet, Text, type TextProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import type { TextVariant } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useTextStyle } from '@/theme/useFontScale'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  /** Limits the system text size in bars that cannot grow. */
  maxScale?: number
  isCentered?: boolean
}

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  maxScale,
  isCentered,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors()
  const textStyle = useTextStyle(variant, maxScale)
  return (
    <Text
      allowFontScaling={false}
      style={[
        isCentered ? styles.centered : styles.leading,
        textStyle,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  // React Native mirrors `left` in right-to-left layouts; `auto` would follow the script on iOS.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
})
