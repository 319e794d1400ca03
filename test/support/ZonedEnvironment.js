const {testEnvironment} = require('@react-native/jest-preset/jest-preset');

/**
 * Gives tests `setTimeZone`, and starts each file in UTC. Inside Jest,
 * `process.env` is a copy, so setting TZ there does nothing.
 */
module.exports = class ZonedEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
