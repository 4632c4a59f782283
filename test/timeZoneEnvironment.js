const process = require('node:process');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

const NativeEnvironment = require(testEnvironment);

/**
 * Adds the global `setProcessTimeZone`. A test sees only a copy of `process.env`, and assigning `TZ`
 * on that copy does not change the time zone. This class runs outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends NativeEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
