const { globalAgent } = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');
const { untilQuiet } = require('./quiet.cjs');

/** Babel can hold the thread until the server has dropped an idle connection, so none is kept. */
function fetchAndClose(url, options) {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetch(url, { ...options, headers });
}

module.exports = class extends ReactNativeEnvironment {
  timers = [];
  isOver = false;

  async setup() {
    await super.setup();
    // Keeps Node's networking within reach, since Expo's preset replaces the globals with stubs.
    this.global.nodeNetworking = {
      fetch: fetchAndClose,
      Blob,
      FormData,
      URL,
      URLSearchParams,
      AbortController,
      WebSocket,
    };
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = this.isOver ? undefined : globalThis[name](...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** An answer that arrived after the last test would find the app's modules gone. */
  async handleTestEvent({ name }) {
    if (name === 'run_finish') await untilQuiet();
  }

  /** The app's cache sets timers for minutes ahead, which would keep Jest and the app alive. */
  async teardown() {
    this.isOver = true;
    for (const timer of this.timers) clearTimeout(timer);
    // An idle connection would pass to the next file, and its listeners keep this whole app in memory.
    globalAgent.destroy();
    await super.teardown();
  }
};
