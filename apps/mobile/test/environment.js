const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

let canvasKitPromise;

module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    // jest-expo replaces these with stubs. setup.js restores them.
    this.global.nodeGlobals = { fetch, Request, Response, Headers, AbortController, FormData, URL, URLSearchParams };
  }
};
