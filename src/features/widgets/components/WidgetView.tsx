import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, Text } from 'react-native'
import Svg from 'react-native-svg'
import { UnmirroredView } from '@/components/UnmirroredView'
import { widgetColors, type WidgetAppearance } from '@/theme/widgetColors'
import type { WidgetSize } from '@/types/widget'
import { getLineProgress } from '../render/lineProgress'
import { layOutPlaceholder, PLACEHOLDER_LINE_WIDTH } from '../render/placeholder'
import { describeContent, type WidgetContent } from '../render/selectContent'
import { getTextBoxes, toTextBox, type TextBox } from '../render/textBoxes'
import { WIDGET_DIMENSIONS } from '../widgetSizes'
import { Stroke, WidgetShapes } from './WidgetShapes'

const CORNER_RADIUS = 22

export interface WidgetViewProps {
  /** Null while the record is being built. */
  content: WidgetContent | null
  size: WidgetSize
  /** Starts the spoken description. */
  name: string
  appearance: WidgetAppearance
  scale: number
  now: number
}

const resolveContent = ({
  content,
  size,
  appearance,
  now,
}: WidgetViewProps): { shapes: ReactNode; textBoxes: TextBox[] } => {
  if (content === null) return { shapes: null, textBoxes: [] }
  if (content.kind === 'placeholder') {
    const { diagonal, note } = layOutPlaceholder(size, content.text)
    const color = widgetColors[appearance].lineElapsed
    return {
      shapes: <Stroke points={diagonal} color={color} width={PLACEHOLDER_LINE_WIDTH} />,
      textBoxes: [toTextBox(note)],
    }
  }
  const snapshot = content.kind === 'snapshot' ? content.snapshot : null
  const layout = (content.kind === 'snapshot' ? content.snapshot : content.fallback).layouts[size]
  return {
    shapes: (
      <WidgetShapes
        layout={layout}
        progress={getLineProgress(content.points, layout, snapshot, now)}
        events={snapshot?.events ?? []}
        appearance={appearance}
        now={now}
      />
    ),
    textBoxes: getTextBoxes(layout, snapshot, now),
  }
}

/** Draws a stored record as the native widgets do. */
export const WidgetView = (props: WidgetViewProps) => {
  const { content, size, name, appearance, scale, now } = props
  const { width, height } = WIDGET_DIMENSIONS[size]
  const colors = widgetColors[appearance]
  const { shapes, textBoxes } = resolveContent(props)
  const frame = { width: width * scale, height: height * scale }
  const surface = { backgroundColor: colors.widgetBackground, borderRadius: CORNER_RADIUS * scale }

  const renderTextBox = (box: TextBox, index: number) => {
    const [left, top, boxWidth, boxHeight] = box.rect.map(length => length * scale)
    const style = {
      left,
      top,
      width: boxWidth,
      lineHeight: boxHeight,
      fontFamily: box.fontFamily,
      fontSize: box.fontSize * scale,
      textAlign: box.align,
      color: colors[box.color],
    }
    return (
      <Text key={index} allowFontScaling={false} numberOfLines={1} style={[styles.text, style]}>
        {box.text}
      </Text>
    )
  }

  return (
    <UnmirroredView
      accessible
      role="img"
      aria-label={`${name}. ${content ? describeContent(content, now) : 'Loading'}`}
      testID={`widget-${size}`}
      style={[frame, surface]}>
      <Svg {...frame} viewBox={`0 0 ${width} ${height}`}>
        {shapes}
      </Svg>
      {textBoxes.map(renderTextBox)}
      {content === null && (
        <ActivityIndicator
          aria-hidden
          color={colors.textSecondary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </UnmirroredView>
  )
}

const styles = StyleSheet.create({
  text: { position: 'absolute' },
})
