const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');
const { untilQuiet } = require('./quiet.cjs');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // Keeps Node's networking within reach, since Expo's preset replaces the globals with stubs.
    this.global.nodeNetworking = {
      fetch,
      Blob,
      FormData,
      URL,
      URLSearchParams,
      AbortController,
      WebSocket,
    };
    this.global.setTimeout = (...args) => {
      this.timers.push(setTimeout(...args));
      return this.timers.at(-1);
    };
  }

  /** An answer that arrived after the last test would find the app's modules gone. */
  async handleTestEvent({ name }) {
    if (name === 'run_finish') await untilQuiet();
  }

  /** The app's cache sets timers for minutes ahead, which would keep Jest and the app alive. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
