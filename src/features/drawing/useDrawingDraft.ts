import { useRef, useState } from 'react'
import { useDrawingStore } from '@/store/appContext'
import type { Point, Size } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import { playHaptic } from '@/utils/haptics'
import { processStroke } from './stroke'

export interface DrawingDraft {
  /** The normalised line under preview; null while the user is drawing. */
  points: Point[] | null
  error: string | null
  isSaved: boolean
  startStroke: () => void
  finishStroke: (touchPoints: Point[], canvas: Size) => void
  reverseDraft: () => void
  discardDraft: () => void
  saveDraft: () => Promise<void>
}

export const useDrawingDraft = (mode: Mode): DrawingDraft => {
  const saveDrawing = useDrawingStore(state => state.saveDrawing)
  const [points, setPoints] = useState<Point[] | null>(null)
  const [error, setError] = useState<string | null>(null)
  const [isSaved, setIsSaved] = useState(false)
  const isSaving = useRef(false)

  const showError = (message: string) => {
    playHaptic('warning')
    setError(message)
  }

  return {
    points,
    error,
    isSaved,
    startStroke: () => {
      playHaptic('impact')
      setError(null)
    },
    finishStroke: (touchPoints, canvas) => {
      const processedPoints = processStroke(touchPoints, canvas)
      if (!processedPoints) return showError('Line too short')
      setError(null)
      setPoints(processedPoints)
    },
    reverseDraft: () => {
      playHaptic('selection')
      setPoints(points && [...points].reverse())
    },
    discardDraft: () => {
      setError(null)
      setPoints(null)
    },
    saveDraft: async () => {
      if (!points || isSaving.current) return
      isSaving.current = true
      try {
        await saveDrawing(mode, points)
        playHaptic('success')
        setIsSaved(true)
      } catch {
        isSaving.current = false
        showError('Your line couldn’t be saved. Try again.')
      }
    },
  }
}
