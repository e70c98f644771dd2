const { TestEnvironment } = require("jest-environment-node");

// A test sees a copy of process.env, so only its environment can change the time zone.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone("UTC");
  }

  handleTestEvent(event) {
    if (event.name === "test_done") this.global.setTimeZone("UTC");
  }
};
