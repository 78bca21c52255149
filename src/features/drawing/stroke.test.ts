import { getBounds, getDistance, getPolylineLength } from '@/utils/polyline'
import { processStroke } from './stroke'

/** The diagonal is 500 pt. */
const CANVAS = { width: 300, height: 400 }

const toPoints = (...pairs: [number, number][]) => pairs.map(([x, y]) => ({ x, y }))
const processPairs = (...pairs: [number, number][]) => processStroke(toPoints(...pairs), CANVAS)

describe('processStroke', () => {
  it('returns 200 evenly spaced points', () => {
    const points = processPairs([0, 100], [3, 100], [250, 100], [300, 100])!
    expect(points).toHaveLength(200)
    points.slice(1).forEach((point, index) => {
      expect(getDistance(points[index], point)).toBeCloseTo(0.75 / 199, 8)
    })
  })

  it('keeps both end points, divided by the longer side of the canvas', () => {
    const points = processPairs([40, 80], [200, 20], [100, 300])!
    expect([points[0], points[199]]).toEqual(toPoints([0.1, 0.2], [0.25, 0.75]))
  })

  it('rejects a stroke just under 15% of the diagonal', () => {
    expect(processPairs([10, 10], [84, 10])).toBeNull()
  })

  it('accepts a stroke just over 15% of the diagonal', () => {
    expect(processPairs([10, 10], [86, 10])).not.toBeNull()
  })

  it.each([0, 1, 50])('rejects %d touches at one position', touchCount => {
    expect(processStroke(Array(touchCount).fill({ x: 5, y: 5 }), CANVAS)).toBeNull()
  })

  it('does not count the tremor of a resting finger as length', () => {
    const touches = Array.from({ length: 100 }, (_, index) => ({ x: 50 + 2 * (index % 2), y: 50 }))
    expect(processStroke(touches, CANVAS)).toBeNull()
  })

  it('removes jitter', () => {
    const touches = Array.from({ length: 100 }, (_, index) => ({
      x: 3 * index,
      y: 100 + 4 * (index % 2),
    }))
    const middlePoints = processStroke(touches, CANVAS)!.slice(10, -10)
    expect(getBounds(middlePoints).height * CANVAS.height).toBeLessThan(0.5)
  })

  it('does not shrink a fast stroke of few touches', () => {
    const points = processPairs([50, 50], [250, 50], [250, 250], [50, 250])!
    expect(getPolylineLength(points) * CANVAS.height).toBeGreaterThan(0.97 * 600)
  })

  it('clamps touches to the canvas', () => {
    const points = processPairs([-50, -50], [900, 900])!
    expect(getBounds(points)).toEqual({ x: 0, y: 0, width: 0.75, height: 1 })
  })
})
