import type { TimelineLayoutInput } from '../types'

/** The maximum labels of a period too dense to label fully, on a phone at the default text size. */
export const MAX_LABEL_COUNTS = { day: 40, week: 40, month: 22, year: 13 }
const PHONE_AREA = 390 * 520

/** Returns the viewport’s area in units of the text size, from 0 to 1, relative to a phone’s. */
export const getAreaRatio = ({ viewport, style }: TimelineLayoutInput): number =>
  Math.min(1, (viewport.width * viewport.height) / (PHONE_AREA * style.fontScale ** 2))

/** Returns the maximum number of labels for the mode, the viewport and the text size. */
export const getLabelLimit = (input: TimelineLayoutInput): number =>
  Math.ceil(MAX_LABEL_COUNTS[input.period.mode] * getAreaRatio(input) ** 0.75)
