const NetworkEnvironment = require('../../setup/NetworkEnvironment')

/** Cancels the timers that outlive a test file, such as the query persister's, which would keep the worker alive. */
module.exports = class AcceptanceEnvironment extends NetworkEnvironment {
  timers = []

  async setup() {
    await super.setup()
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args)
      this.timers.push(timer)

      return timer
    }
  }

  async teardown() {
    this.timers.forEach(timer => clearTimeout(timer))
    await super.teardown()
  }
}
