/* eslint-disable no-bitwise -- Each row of the grid is a bit set. */
import type { Point, Size } from '@/types/geometry'

/** The side of a cell, in points. Coordinates are converted to cells with `>> 1`. */
export const CELL_SIZE = 2

/** Fractional bits of the fixed-point coordinates in `castRay`. */
const RAY_PRECISION = 10

export interface Span {
  left: number
  right: number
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

  /** Adds the occupied cells of `other`, which has the same size. */
  merge(other: OccupancyGrid): void {
    const { words } = this
    const otherWords = other.words
    for (let index = words.length - 1; index >= 0; index--) words[index] |= otherWords[index]
  }

  /** Marks every cell that the box touches. */
  fillBox(left: number, top: number, right: number, bottom: number): void {
    const { words, wordsPerRow, columnCount, rowCount } = this
    const firstColumn = left > 0 ? left >> 1 : 0
    let lastColumn = right >> 1
    if (lastColumn >= columnCount) lastColumn = columnCount - 1
    const lastRow = bottom >> 1
    const startIndex = (top > 0 ? top >> 1 : 0) * wordsPerRow
    const endIndex = (lastRow < rowCount ? lastRow + 1 : rowCount) * wordsPerRow
    const lastWord = lastColumn >> 5
    let mask = -1 << firstColumn
    for (let word = firstColumn >> 5; word <= lastWord; word++) {
      if (word === lastWord) mask &= ~(-2 << lastColumn)
      for (let index = startIndex + word; index < endIndex; index += wordsPerRow)
        words[index] |= mask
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
   * if the band is occupied at `x`. The search may stop `reach` points from `x`.
   */
  findSpan(x: number, top: number, bottom: number, reach: number): Span | null {
    const { words, wordsPerRow, columnCount } = this
    const column = x >> 1
    const lastRow = bottom >> 1
    if (x < 0 || top < 0 || column >= columnCount || lastRow >= this.rowCount) return null
    const startIndex = (top >> 1) * wordsPerRow
    const endIndex = (lastRow + 1) * wordsPerRow
    const centerWord = column >> 5
    const bit = 1 << column
    let centerBits = 0
    for (let index = startIndex + centerWord; index < endIndex; index += wordsPerRow) {
      centerBits |= words[index]
      if (centerBits & bit) return null
    }

    const reachInCells = (reach >> 1) + 1
    let word = centerWord
    let bits = centerBits & ~(-1 << column)
    while (bits === 0 && word > 0 && word << 5 > column - reachInCells) {
      bits = this.mergeRows(startIndex + --word, endIndex)
    }
    const firstColumn = (word << 5) + 32 - Math.clz32(bits)

    word = centerWord
    bits = centerBits & (-1 << column)
    while (bits === 0 && word < wordsPerRow - 1 && (word + 1) << 5 <= column + reachInCells) {
      bits = this.mergeRows(startIndex + ++word, endIndex)
    }
    const endColumn = (word << 5) + (bits === 0 ? 32 : 31 - Math.clz32(bits & -bits))
    return {
      left: firstColumn * CELL_SIZE,
      right: (endColumn < columnCount ? endColumn : columnCount) * CELL_SIZE,
    }
  }

  isBoxFree(left: number, top: number, right: number, bottom: number): boolean {
    const span = this.findSpan(left, top, bottom, right - left)
    return span !== null && span.right >= right
  }

  /**
   * Returns the first distance from `origin` along `direction`, between `start` and `end`, at which
   * a cell is occupied or the viewport ends; Infinity if there is none.
   */
  castRay(origin: Point, direction: Point, start: number, end: number): number {
    const { words, wordsPerRow, columnCount, rowCount } = this
    const unit = 1 << RAY_PRECISION
    const stepX = (direction.x * unit) | 0
    const stepY = (direction.y * unit) | 0
    let x = ((origin.x + direction.x * start) * unit) >> 1
    let y = ((origin.y + direction.y * start) * unit) >> 1
    const stepCount = (end - start) >> 1
    for (let step = 0; step <= stepCount; step++, x += stepX, y += stepY) {
      const column = x >> RAY_PRECISION
      const row = y >> RAY_PRECISION
      const isOutside = column < 0 || row < 0 || column >= columnCount || row >= rowCount
      if (isOutside || words[row * wordsPerRow + (column >> 5)] & (1 << column)) {
        return start + step * CELL_SIZE
      }
    }
    return Infinity
  }

  private mergeRows(startIndex: number, endIndex: number): number {
    const { words, wordsPerRow } = this
    let bits = 0
    for (let index = startIndex; index < endIndex; index += wordsPerRow) bits |= words[index]
    return bits
  }
}
