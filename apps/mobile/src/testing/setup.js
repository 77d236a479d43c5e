/* global jest */
require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
require("react-native-reanimated").setUpTests();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-US" }] }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `nightlife://${path.replace(/^\//, "")}`,
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("socket.io-client", () => ({
  io: () => {
    const socket = Object.assign(new (require("node:events"))(), { connected: false, emitWithAck: jest.fn() });
    return Object.assign(socket, { connect: () => socket, disconnect: () => socket, timeout: () => socket });
  },
}));
