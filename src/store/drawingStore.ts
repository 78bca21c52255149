import { createStore, type StoreApi } from 'zustand'
import type { KeyValueStorage } from '@/services/Services'
import type { DrawingsByMode } from '@/types/drawing'
import type { Point } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import { getPolylineLength } from '@/utils/polyline'
import { readDrawings, removeDrawing, writeDrawing } from './drawingRecord'

/** Each action rejects, and leaves `drawings` unchanged, when storage fails. */
export interface DrawingState {
  drawings: DrawingsByMode
  loadDrawings: () => Promise<void>
  saveDrawing: (mode: Mode, points: Point[]) => Promise<void>
  clearDrawing: (mode: Mode) => Promise<void>
}

export const createDrawingStore = (storage: KeyValueStorage): StoreApi<DrawingState> =>
  createStore((set, get) => ({
    drawings: {},
    loadDrawings: async () => set({ drawings: await readDrawings(storage) }),
    saveDrawing: async (mode, points) => {
      const updatedAt = new Date().toISOString()
      const drawing = { mode, points, length: getPolylineLength(points), updatedAt }
      await writeDrawing(storage, drawing)
      set({ drawings: { ...get().drawings, [mode]: drawing } })
    },
    clearDrawing: async mode => {
      await removeDrawing(storage, mode)
      set({ drawings: { ...get().drawings, [mode]: undefined } })
    },
  }))
