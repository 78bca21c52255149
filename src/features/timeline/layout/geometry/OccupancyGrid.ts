/* eslint-disable no-bitwise -- Each row of the grid is a bit set. */
import type { Point, Size } from '@/types/geometry'

/** The side of a cell, in points. Coordinates are converted to cells with `>> 1`. */
export const CELL_SIZE = 2

/** `findSpan` looks this far beyond its reach, so that a caller can keep a gap at either end. */
const SPAN_MARGIN = 4

/** The distance between the samples of `castRay`. A thinner obstacle can be missed. */
const RAY_STEP = 3

export interface Span {
  left: number
  right: number
}

/** Returns the union of one word of each row. Boxes span two rows, so every second row is enough. */
const mergeRows = (
  words: Int32Array,
  firstIndex: number,
  lastIndex: number,
  wordsPerRow: number,
): number => {
  const step = 2 * wordsPerRow
  let bits = words[lastIndex]
  for (let index = firstIndex; index < lastIndex; index += step) bits |= words[index]
  return bits
}

/**
 * A conservative bitmap of the occupied parts of a viewport. Methods take edges in points, not
 * rectangles, because they run thousands of times in one layout.
 */
export class OccupancyGrid {
  private readonly columnCount: number
  private readonly rowCount: number
  private readonly wordsPerRow: number
  private readonly words: Int32Array

  constructor(private readonly size: Size) {
    this.columnCount = size.width >> 1
    this.rowCount = size.height >> 1
    this.wordsPerRow = (this.columnCount >> 5) + 1
    this.words = new Int32Array(this.wordsPerRow * this.rowCount)
  }

  clone(): OccupancyGrid {
    const copy = new OccupancyGrid(this.size)
    copy.words.set(this.words)
    return copy
  }

  /** Marks every cell that the box touches, in at least two rows. */
  fillBox(left: number, top: number, right: number, bottom: number): void {
    const { words, wordsPerRow, columnCount, rowCount } = this
    let firstColumn = left >> 1
    if (firstColumn < 0) firstColumn = 0
    let lastColumn = right >> 1
    if (lastColumn >= columnCount) lastColumn = columnCount - 1
    const firstRow = top >> 1
    let endRow = (bottom >> 1) + 1
    if (endRow === firstRow + 1) endRow++
    const startIndex = (firstRow > 0 ? firstRow : 0) * wordsPerRow
    const endIndex = (endRow < rowCount ? endRow : rowCount) * wordsPerRow
    const lastWord = lastColumn >> 5
    let mask = -1 << firstColumn
    for (let word = firstColumn >> 5; word <= lastWord; word++) {
      if (word === lastWord) mask &= ~(-2 << lastColumn)
      for (let index = startIndex + word; index < endIndex; index += wordsPerRow) {
        words[index] |= mask
      }
      mask = -1
    }
  }

  /** Positions outside the viewport count as occupied. */
  isOccupied(x: number, y: number): boolean {
    const column = x >> 1
    const row = y >> 1
    if (column < 0 || row < 0 || column >= this.columnCount || row >= this.rowCount) return true
    return (this.words[row * this.wordsPerRow + (column >> 5)] & (1 << column)) !== 0
  }

  /**
   * Returns the free horizontal span that contains `x` in the band from `top` to `bottom`, or null
   * if the band is occupied at `x`. The search on each side may stop at its reach from `x`.
   */
  findSpan(
    x: number,
    top: number,
    bottom: number,
    leftReach: number,
    rightReach: number,
  ): Span | null {
    const { words, wordsPerRow, columnCount } = this
    const column = x >> 1
    const lastRow = bottom >> 1
    if (x < 0 || top < 0 || column >= columnCount || lastRow >= this.rowCount) return null
    const firstIndex = (top >> 1) * wordsPerRow
    const lastIndex = lastRow * wordsPerRow
    const centerWord = column >> 5
    const centerBits = mergeRows(
      words,
      firstIndex + centerWord,
      lastIndex + centerWord,
      wordsPerRow,
    )
    if (centerBits & (1 << column)) return null

    let word = centerWord
    let bits = centerBits & ~(-1 << column)
    while (bits === 0 && word > 0 && word << 6 > x - leftReach - SPAN_MARGIN) {
      word--
      bits = mergeRows(words, firstIndex + word, lastIndex + word, wordsPerRow)
    }
    const firstColumn = (word << 5) + 32 - Math.clz32(bits)

    word = centerWord
    bits = centerBits & (-1 << column)
    while (
      bits === 0 &&
      word < wordsPerRow - 1 &&
      (word + 1) << 6 <= x + rightReach + SPAN_MARGIN
    ) {
      word++
      bits = mergeRows(words, firstIndex + word, lastIndex + word, wordsPerRow)
    }
    const endColumn = (word << 5) + (bits === 0 ? 32 : 31 - Math.clz32(bits & -bits))
    return {
      left: firstColumn * CELL_SIZE,
      right: (endColumn < columnCount ? endColumn : columnCount) * CELL_SIZE,
    }
  }

  isBoxFree(left: number, top: number, right: number, bottom: number): boolean {
    const span = this.findSpan(left, top, bottom, 0, right - left)
    return span !== null && span.right >= right
  }

  /**
   * Returns the first distance from `origin` along `direction`, between `start` and `end`, at which
   * a cell is occupied or the viewport ends; `end` if there is none.
   */
  castRay(origin: Point, direction: Point, start: number, end: number): number {
    const { words, wordsPerRow, columnCount, rowCount } = this
    // Fixed-point coordinates: 512 units to a point, 1024 to a cell.
    const unitX = (direction.x * 512) | 0
    const unitY = (direction.y * 512) | 0
    const stepX = unitX * RAY_STEP
    const stepY = unitY * RAY_STEP
    let x = ((origin.x * 512) | 0) + unitX * start
    let y = ((origin.y * 512) | 0) + unitY * start
    for (let distance = start; distance < end; distance += RAY_STEP, x += stepX, y += stepY) {
      // The unsigned shift turns a negative coordinate into one beyond the last cell.
      const column = x >>> 10
      const row = y >>> 10
      if (column >= columnCount || row >= rowCount) return distance
      if (words[row * wordsPerRow + (column >> 5)] & (1 << column)) return distance
    }
    return end
  }
}
