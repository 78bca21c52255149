import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg'
import { StrokePath } from '@/components/StrokePath'
import { illustrationColors } from '@/theme/colors'
import { getFadedColor } from '@/theme/contrast'
import { textStyles } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

const ELAPSED_LINE =
  'M10 182C18 166 26 150 35 136C43 123 51 112 60 103C78 86 100 77 122 77C150 77 178 92 186 114'
const REMAINING_LINE =
  'M186 114C193 134 180 166 158 168C145 169 132 165 124 156C118 149 114 141 115 132C118 92 165 42 210 38C240 35 264 42 284 56C302 69 316 86 330 102'
const ARROWHEAD = 'M328.5 92.5L330 102L320.5 99.5'
const NOW_TICK = 'M173.5 119L198.5 109'

const EVENTS = [
  {
    title: 'Coffee',
    color: illustrationColors.orange,
    isFinished: true,
    x: 35,
    y: 136,
    tail: 'M35 136C43 123 51 112 60 103',
    labelX: 69,
    labelY: 151,
  },
  {
    title: 'Lunch',
    color: illustrationColors.purple,
    isFinished: false,
    x: 158,
    y: 168,
    tail: 'M158 168C145 169 132 165 124 156',
    labelX: 158,
    labelY: 196,
  },
  {
    title: 'Swim',
    color: illustrationColors.green,
    isFinished: false,
    x: 210,
    y: 38,
    tail: 'M210 38C240 35 264 42 284 56',
    labelX: 210,
    labelY: 20,
  },
]

export const OnboardingIllustration = () => {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox="0 0 340 204" style={StyleSheet.absoluteFill} width="100%" height="100%">
        <StrokePath d={ELAPSED_LINE} stroke={colors.lineElapsed} strokeWidth={3} />
        <StrokePath d={REMAINING_LINE + ARROWHEAD} stroke={colors.lineRemaining} strokeWidth={3} />
        <Circle
          cx={10}
          cy={182}
          r={4.25}
          fill={colors.background}
          stroke={colors.lineElapsed}
          strokeWidth={2}
        />
        {EVENTS.map(({ title, color, isFinished, x, y, tail, labelX, labelY }) => {
          const markColor = isFinished ? getFadedColor(color, colors.background) : color
          return (
            <G key={title}>
              <StrokePath d={tail} stroke={markColor} strokeWidth={7} />
              <Circle
                cx={x}
                cy={y}
                r={8}
                fill={markColor}
                stroke={colors.background}
                strokeWidth={2}
              />
              <SvgText
                x={labelX}
                y={labelY}
                textAnchor="middle"
                fontFamily={textStyles.label.fontFamily}
                fontSize={textStyles.label.fontSize}
                fill={isFinished ? colors.textSecondary : colors.textPrimary}>
                {title}
              </SvgText>
            </G>
          )
        })}
        <StrokePath d={NOW_TICK} stroke={colors.nowTick} strokeWidth={3} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 130, maxHeight: 300 },
})
