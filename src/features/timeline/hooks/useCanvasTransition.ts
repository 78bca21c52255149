import { useEffect, useRef } from 'react'
import type { Drawing } from '@/types/drawing'
import type { Point } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import { FADE, type Transition } from '../canvas/transition'

interface CanvasContent {
  mode: Mode
  drawing: Drawing | undefined
  line: readonly Point[] | undefined
}

/** Returns the transition from the previously rendered content to `content`. */
export const useCanvasTransition = (content: CanvasContent): Transition => {
  const previousContent = useRef(content)
  useEffect(() => {
    previousContent.current = content
  })

  const { mode, drawing, line } = previousContent.current
  if (content.drawing === drawing) return FADE
  return content.mode !== mode && line ? { kind: 'morph', from: line } : { kind: 'draw' }
}
