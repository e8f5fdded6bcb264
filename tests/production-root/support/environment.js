const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment, plus the CanvasKit instance that Skia's mock draws with. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
