import { getLineEnds } from './lineEnds'

describe('getLineEnds', () => {
  const { startRing, arrowhead } = getLineEnds(
    [
      { x: 10, y: 50 },
      { x: 90, y: 50 },
    ],
    3,
  )

  it('centres the ring on the first point', () => {
    expect(startRing).toMatchObject({ x: 10, y: 50 })
  })

  it('points the arrow along the line, with symmetric barbs', () => {
    const [firstBarb, tip, secondBarb] = arrowhead
    expect(tip).toEqual({ x: 90, y: 50 })
    expect(firstBarb.x).toBeLessThan(90)
    expect(firstBarb.y + secondBarb.y).toBeCloseTo(100)
  })
})
