/** Returns the device zone's offset at `time`: 60 for UTC+1, and 0 rather than -0 for UTC. */
export const getUtcOffsetMinutes = (time: number): number => 0 - new Date(time).getTimezoneOffset()
