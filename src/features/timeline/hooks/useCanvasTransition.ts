import { useEffect, useRef } from 'react'
import type { Drawing } from '@/types/drawing'
import type { Point } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import { FADE, type Transition } from '../canvas/transition'

interface CanvasContent {
  mode: Mode
  drawing: Drawing | undefined
  line: readonly Point[] | undefined
  /** The canvas starts lower in Day mode, under the all-day row. */
  canvasTop: number
}

/** Returns the transition from the previously rendered content to `content`. */
export const useCanvasTransition = (content: CanvasContent): Transition => {
  const previousContent = useRef(content)
  useEffect(() => {
    previousContent.current = content
  })

  const { mode, drawing, line, canvasTop } = previousContent.current
  if (content.drawing === drawing) return FADE
  if (content.mode === mode || !line) return { kind: 'draw' }
  return {
    kind: 'morph',
    from: line.map(({ x, y }) => ({ x, y: y + canvasTop - content.canvasTop })),
  }
}
