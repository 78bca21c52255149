/** Replaces the blank title of an event or a calendar. */
export const MISSING_TITLE = 'Untitled'

/** Limits `text` to `maxLength` UTF-16 code units plus an ellipsis, keeping surrogate pairs whole. */
export const truncateText = (text: string, maxLength: number): string =>
  text.length > maxLength ? `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}…` : text

/** Returns "1 event" or "2,500 events". */
export const formatCount = (count: number, noun: string): string =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`
