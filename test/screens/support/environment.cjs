const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Keeps Node's networking within reach, since Expo's preset replaces the globals with stubs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      fetch,
      Blob,
      FormData,
      URL,
      URLSearchParams,
      AbortController,
      WebSocket,
    };
  }
};
