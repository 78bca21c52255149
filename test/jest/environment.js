const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

const DEFAULT_TIME_ZONE = 'Europe/Berlin'

const setTimeZone = timeZone => {
  process.env.TZ = timeZone
}

/**
 * Adds a global `setTimeZone(name)` and resets the zone before each test. Test files receive a
 * copy of `process.env`, so only the environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    setTimeZone(DEFAULT_TIME_ZONE)
    this.global.setTimeZone = setTimeZone
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE)
  }
}
