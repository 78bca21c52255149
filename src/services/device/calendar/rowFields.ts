export const isIdentifier = (value: unknown): boolean => typeof value === 'string' && value !== ''

/** Returns the trimmed text of a column, or null if the column is missing or blank. */
export const readText = (value: unknown): string | null =>
  (typeof value === 'string' && value.trim()) || null
