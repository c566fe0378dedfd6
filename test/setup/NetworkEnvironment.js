const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** Exposes working network clients: under jest-expo, `fetch` is a stub and `WebSocket` is undefined. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeFetch = fetch
    this.global.NodeWebSocket = require('ws')
  }
}
