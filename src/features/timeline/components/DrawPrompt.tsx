import { View } from 'react-native'
import Svg from 'react-native-svg'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { StrokePath } from '@/components/StrokePath'
import { useColors } from '@/theme/useColors'
import { useFontScale } from '@/theme/useFontScale'
import type { Mode } from '@/types/mode'

const DOTTED_LOOP =
  'M3 103C20 55 45 27 78 32C112 38 132 62 118 84C104 104 74 96 74 68C76 36 115 3 160 4C185 5 205 24 218 44'

/** With less height, the illustration would push the button out of view. */
const FULL_HEIGHT = 330

interface DrawPromptProps {
  mode: Mode
  availableHeight: number
  onDraw: () => void
}

export const DrawPrompt = ({ mode, availableHeight, onDraw }: DrawPromptProps) => {
  const colors = useColors()
  const showsIllustration = availableHeight >= FULL_HEIGHT * useFontScale()
  const illustration = (
    <View aria-hidden>
      <Svg width={222} height={108}>
        <StrokePath
          d={DOTTED_LOOP}
          stroke={colors.lineElapsed}
          strokeWidth={3}
          strokeDasharray="1 8"
        />
      </Svg>
    </View>
  )
  return (
    <EmptyState
      illustration={showsIllustration && illustration}
      title="Draw your line"
      message={`Give your ${mode} a shape of its own. You can redraw it at any time.`}>
      <Button label="Start drawing" onPress={onDraw} />
    </EmptyState>
  )
}
