import { getPointAtFraction, getPolylineLength, resamplePolyline } from '@/utils/polyline'
import { findNearestPosition, followLine } from './trackLine'

// The first segment (fractions 0 to 1/3) is crossed at (100, 100) by the last one.
const LOOP = resamplePolyline(
  [
    { x: 0, y: 100 },
    { x: 200, y: 100 },
    { x: 200, y: 200 },
    { x: 100, y: 200 },
    { x: 100, y: 0 },
  ],
  200,
)
const LOOP_LENGTH = getPolylineLength(LOOP)

test('projects a point onto the line between its vertices', () => {
  expect(findNearestPosition(LOOP, { x: 31, y: 90 })).toEqual({
    fraction: expect.closeTo(31 / 600, 3),
    distance: expect.closeTo(10, 3),
  })
})

test('stays on its own branch although the finger is nearer to the crossing one', () => {
  expect(followLine(LOOP, LOOP_LENGTH, 95 / 600, { x: 100, y: 92 })).toBeCloseTo(100 / 600, 2)
})

test('keeps up with a finger that moves 60 pt per frame', () => {
  let fraction = 0
  for (let step = 1; step <= 10; step++) {
    fraction = followLine(LOOP, LOOP_LENGTH, fraction, getPointAtFraction(LOOP, step / 10))
  }
  expect(fraction).toBeCloseTo(1, 3)
})
