const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Skia's mock draws with CanvasKit, which has to be loaded before any test file. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")({});
  }
};
