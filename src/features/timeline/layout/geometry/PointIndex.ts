import type { Size } from '@/types/geometry'

/** Bounds the memory of an index of very small dots. */
const MIN_CELL_SIZE = 4

/** A spatial hash of points inside a viewport. Each cell holds a linked list. */
export class PointIndex {
  private readonly cellsPerPoint: number
  private readonly columnCount: number
  /** For each cell, 1 + the index of its last point; 0 when it is empty. */
  private readonly heads: Int32Array
  private readonly links: number[] = []
  private readonly xs: number[] = []
  private readonly ys: number[] = []

  /** Queries are fastest for distances up to `typicalDistance`. */
  constructor(size: Size, typicalDistance: number) {
    this.cellsPerPoint = 1 / Math.max(MIN_CELL_SIZE, 2 * typicalDistance)
    this.columnCount = Math.floor(size.width * this.cellsPerPoint) + 1
    this.heads = new Int32Array(
      this.columnCount * (Math.floor(size.height * this.cellsPerPoint) + 1),
    )
  }

  addPoint(x: number, y: number): void {
    const { cellsPerPoint, heads } = this
    const cell = Math.floor(y * cellsPerPoint) * this.columnCount + Math.floor(x * cellsPerPoint)
    this.links.push(heads[cell])
    this.xs.push(x)
    heads[cell] = this.ys.push(y)
  }

  hasPointWithin(x: number, y: number, distance: number): boolean {
    const { cellsPerPoint, columnCount, heads, links, xs, ys } = this
    const firstColumn = Math.floor((x - distance) * cellsPerPoint)
    const lastColumn = Math.floor((x + distance) * cellsPerPoint)
    const lastRow = Math.floor((y + distance) * cellsPerPoint)
    const squaredDistance = distance * distance
    for (let row = Math.floor((y - distance) * cellsPerPoint); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        // A cell outside the viewport reads as undefined or as another cell; both are harmless.
        for (let link = heads[row * columnCount + column]; link > 0; link = links[link - 1]) {
          const deltaX = xs[link - 1] - x
          const deltaY = ys[link - 1] - y
          if (deltaX * deltaX + deltaY * deltaY < squaredDistance) return true
        }
      }
    }
    return false
  }
}
