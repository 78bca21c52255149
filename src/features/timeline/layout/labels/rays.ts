import type { Point } from '@/types/geometry'
import { clampValue } from '@/utils/number'

/** A unit vector from a dot to candidate positions of its label. */
export interface Ray extends Point {
  /** The rounded coordinates of the point at each whole distance. */
  offsetsX: Int16Array
  offsetsY: Int16Array
  /** For each label height, the part of it that lies above the end of the ray. */
  offsetsByHeight: Int16Array
  /** The fraction of the label's width that lies left of the end of the ray. */
  anchorX: number
  /** The direction in which the label must extend: 1 right, -1 left, 0 either. */
  growth: number
}

/** A ray relative to the one along the normal. */
export interface Turn {
  indexOffset: number
  /** In points of distance. */
  cost: number
  isOpposite: boolean
}

const RAY_COUNT = 24

/** The cost of a ray along the line. */
const ANGLE_COST = 14

const MAX_DISTANCE = 200
const MAX_LABEL_HEIGHT = 100

/** Tables keep the search in integer arithmetic, which an interpreter runs much faster. */
const tabulateMultiples = (factor: number, maxIndex: number): Int16Array => {
  const table = new Int16Array(maxIndex + 1)
  for (let index = 0; index <= maxIndex; index++) table[index] = Math.round(factor * index)
  return table
}

/** Clockwise from the right. */
const RAYS = Array.from({ length: RAY_COUNT }, (_, index): Ray => {
  const angle = (2 * Math.PI * index) / RAY_COUNT
  const x = Math.cos(angle)
  const y = Math.sin(angle)
  return {
    x,
    y,
    anchorX: (1 - clampValue(4 * x, -1, 1)) / 2,
    offsetsX: tabulateMultiples(x, MAX_DISTANCE),
    offsetsY: tabulateMultiples(y, MAX_DISTANCE),
    offsetsByHeight: tabulateMultiples((1 - clampValue(1.3 * y, -1, 1)) / 2, MAX_LABEL_HEIGHT),
    growth: Math.abs(y) > 0.8 ? 0 : Math.sign(x),
  }
})

/** For the index of the ray along the normal, every ray in clockwise order from it. */
const FANS = RAYS.map((_, index) => [...RAYS.slice(index), ...RAYS.slice(0, index)])

/** Returns the rays, starting with the one nearest to `direction`. `Turn`s index the result. */
export const getFan = ({ x, y }: Point): readonly Ray[] =>
  FANS[(Math.round((Math.atan2(y, x) / (2 * Math.PI)) * RAY_COUNT) + RAY_COUNT) % RAY_COUNT]

const TURNS = RAYS.map(({ x }, indexOffset): Turn => ({
  indexOffset,
  cost: Math.round(ANGLE_COST * (1 - Math.abs(x))),
  isOpposite: x < 0,
})).sort((first, second) => first.cost - second.cost || +first.isOpposite - +second.isOpposite)

/** Every second ray that leaves the line, cheapest first. The others are for crowded dots. */
export const COARSE_TURNS = TURNS.filter(
  turn => turn.indexOffset % 2 === 0 && turn.cost < ANGLE_COST,
)
export const FINE_TURNS = TURNS.filter(turn => !COARSE_TURNS.includes(turn))
