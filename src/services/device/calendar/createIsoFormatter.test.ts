import fc from 'fast-check'
import { HOUR_MS } from '@/utils/timeRange'
import { createIsoFormatter } from './createIsoFormatter'

test('agrees with toISOString, on cache hits and before 1970', () => {
  const hourIndices = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 50 })
  fc.assert(
    fc.property(hourIndices, fc.nat(HOUR_MS), (indices, offsetMs) => {
      const times = indices.map(index => index * HOUR_MS + offsetMs)
      const expected = times.map(time => new Date(time).toISOString())
      expect(times.map(createIsoFormatter())).toEqual(expected)
    }),
  )
})
