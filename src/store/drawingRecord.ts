import * as v from 'valibot'
import type { KeyValueStorage } from '@/services/Services'
import { DRAWING_POINT_COUNT, type Drawing, type DrawingsByMode } from '@/types/drawing'
import { MODES, type Mode } from '@/types/mode'
import { getPolylineLength, resamplePolyline } from '@/utils/polyline'
import { readRecord, writeRecord } from './storedRecord'

const getDrawingKey = (mode: Mode): string => `meander.drawing.${mode}`

const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1))

const drawingSchema = v.object({
  points: v.pipe(
    v.array(v.object({ x: coordinateSchema, y: coordinateSchema })),
    v.check(points => getPolylineLength(points) > 0),
    v.transform(points =>
      points.length === DRAWING_POINT_COUNT
        ? points
        : resamplePolyline(points, DRAWING_POINT_COUNT),
    ),
  ),
  updatedAt: v.fallback(v.string(), new Date(0).toISOString()),
})

/** Omits each mode whose record is missing or has no usable line. */
export const readDrawings = async (storage: KeyValueStorage): Promise<DrawingsByMode> => {
  const records = await Promise.all(MODES.map(mode => readRecord(storage, getDrawingKey(mode))))
  const drawings: DrawingsByMode = {}
  MODES.forEach((mode, index) => {
    const { success, output } = v.safeParse(drawingSchema, records[index])
    if (success) drawings[mode] = { ...output, mode, length: getPolylineLength(output.points) }
  })
  return drawings
}

export const writeDrawing = (storage: KeyValueStorage, drawing: Drawing): Promise<void> =>
  writeRecord(storage, getDrawingKey(drawing.mode), drawing)

export const removeDrawing = (storage: KeyValueStorage, mode: Mode): Promise<void> =>
  storage.removeItem(getDrawingKey(mode))
