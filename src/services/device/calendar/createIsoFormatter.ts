import { DAY_MS } from '@/utils/timeRange'

export type IsoFormatter = (time: number) => string

/**
 * Returns an equivalent of `new Date(time).toISOString()`, which is the slowest step of row
 * conversion. Events share few dates and times of day, so both halves of the result are cached.
 */
export const createIsoFormatter = (): IsoFormatter => {
  const dateParts = new Map<number, string>()
  const timeParts = new Map<number, string>()
  return time => {
    const dayIndex = Math.floor(time / DAY_MS)
    const timeOfDay = time - dayIndex * DAY_MS
    const datePart = dateParts.get(dayIndex)
    const timePart = timeParts.get(timeOfDay)
    if (datePart && timePart) return `${datePart}T${timePart}`
    const isoString = new Date(Math.floor(time)).toISOString()
    const [newDatePart, newTimePart] = isoString.split('T')
    dateParts.set(dayIndex, newDatePart)
    timeParts.set(timeOfDay, newTimePart)
    return isoString
  }
}
