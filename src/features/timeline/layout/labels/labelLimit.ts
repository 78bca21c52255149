import type { TimelineLayoutInput } from '../types'

/** The most names of a period too dense to name, on a phone at the default text size. */
export const MAX_LABEL_COUNTS = { day: 40, week: 40, month: 22, year: 13 }
const PHONE_AREA = 390 * 520

/** Returns the room for text in the viewport, from 0 to 1, relative to that of a phone. */
export const getRoomRatio = ({ viewport, style }: TimelineLayoutInput): number =>
  Math.min(1, (viewport.width * viewport.height) / (PHONE_AREA * style.fontScale ** 2))

/** Returns the number of names above which the picture stops being calm. */
export const getLabelLimit = (input: TimelineLayoutInput): number =>
  Math.ceil(MAX_LABEL_COUNTS[input.period.mode] * getRoomRatio(input) ** 0.75)
