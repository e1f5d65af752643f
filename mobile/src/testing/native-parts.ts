// Stand-ins for what only a phone has.
import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";
import { Text, TextInput, View } from "react-native";

// Real views have these methods; the preset's stand-ins leave them out.
TextInput.prototype.setSelection = jest.fn();
for (const Host of [Text, View]) Host.prototype.getBoundingClientRect = () => ({ top: 0, height: 100 });

// A cache collects its entries minutes later, which must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("@/config/server-address", () => ({
  API_URL: "http://stand-in/api",
  serverUrl: (path) => `http://stand-in${path}`,
}));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

// Nothing is laid out here, so lists are told of a tall screen and short rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
