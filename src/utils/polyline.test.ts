import fc from 'fast-check'
import {
  fitPolyline,
  getBounds,
  getDistance,
  getNormalAtFraction,
  getPointAtFraction,
  getPolylineLength,
  resamplePolyline,
  slicePolyline,
  toSvgPath,
} from './polyline'

const toPoints = (...pairs: [number, number][]) => pairs.map(([x, y]) => ({ x, y }))
const CORNER = toPoints([0, 0], [10, 0], [10, 10])
const RECT = { x: 10, y: 20, width: 100, height: 200 }

describe('getPolylineLength', () => {
  it('sums the segments', () => expect(getPolylineLength(CORNER)).toBe(20))

  it('is 0 without a segment', () => expect(getPolylineLength([])).toBe(0))
})

describe('resamplePolyline', () => {
  it('spaces points by arc length, ignoring repeated points', () => {
    const points = toPoints([0, 0], [0, 0], [1, 0], [10, 0], [10, 0], [10, 10])
    expect(resamplePolyline(points, 5)).toEqual(
      toPoints([0, 0], [5, 0], [10, 0], [10, 5], [10, 10]),
    )
  })

  it('repeats a single point', () => {
    expect(resamplePolyline(toPoints([3, 4]), 2)).toEqual(toPoints([3, 4], [3, 4]))
  })

  it('returns nothing for no points', () => expect(resamplePolyline([], 5)).toEqual([]))

  it('keeps both ends and never exceeds the spacing', () => {
    const point = fc.record({ x: fc.nat(500), y: fc.nat(500) })
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), points => {
        const samples = resamplePolyline(points, 50)
        const gaps = samples.slice(1).map((sample, index) => getDistance(samples[index], sample))
        expect([samples.length, samples[0], samples[49]]).toEqual([50, points[0], points.at(-1)])
        expect(Math.max(...gaps)).toBeLessThanOrEqual(getPolylineLength(points) / 49 + 1e-9)
      }),
    )
  })
})

describe('getPointAtFraction', () => {
  it.each([
    [-1, 0, 0],
    [0.25, 5, 0],
    [0.75, 10, 5],
    [1, 10, 10],
    [2, 10, 10],
  ])('maps %d to (%d, %d)', (fraction, x, y) => {
    expect(getPointAtFraction(CORNER, fraction)).toEqual({ x, y })
  })
})

describe('getNormalAtFraction', () => {
  it('points up on a line drawn from left to right', () => {
    expect(getNormalAtFraction(toPoints([0, 0], [10, 0]), 0.5)).toEqual({ x: 0, y: -1 })
  })

  it('uses the incoming direction where the line reverses', () => {
    expect(getNormalAtFraction(toPoints([0, 0], [0, 10], [0, 0]), 0.5)).toEqual({ x: 1, y: 0 })
  })

  it('points up on a line of zero length', () => {
    expect(getNormalAtFraction(toPoints([1, 1], [1, 1], [1, 1]), 0.9)).toEqual({ x: 0, y: -1 })
  })
})

describe('slicePolyline', () => {
  it('interpolates the ends and keeps the vertices between them', () => {
    expect(slicePolyline(CORNER, 0.25, 0.75)).toEqual(toPoints([5, 0], [10, 0], [10, 5]))
  })

  it('does not repeat a vertex at either end', () => {
    expect(slicePolyline(CORNER, 0, 1)).toEqual(CORNER)
  })
})

describe('fitPolyline', () => {
  it('centres the drawing at one scale for both axes', () => {
    expect(getBounds(fitPolyline(CORNER, RECT))).toEqual({ x: 10, y: 70, width: 100, height: 100 })
  })

  it('fits a line of zero width', () => {
    expect(fitPolyline(toPoints([5, 1], [5, 0]), RECT)).toEqual(toPoints([60, 220], [60, 20]))
  })

  it('centres a single point', () => {
    expect(fitPolyline(toPoints([5, 1]), RECT)).toEqual(toPoints([60, 120]))
  })
})

describe('toSvgPath', () => {
  it('rounds coordinates to two decimals', () => {
    expect(toSvgPath(toPoints([0, 1.2345], [-2.5, 3]))).toBe('M0 1.23L-2.5 3')
  })
})
