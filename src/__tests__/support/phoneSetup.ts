import "react-native-gesture-handler/jestSetup";
import { disk } from "./phoneFiles";
import { phoneStorage } from "./phoneStorage";

jest.mock("@react-native-async-storage/async-storage", () => ({
  __esModule: true,
  default: require("./phoneStorage").phoneStorage,
}));
jest.mock("expo-file-system", () => require("./phoneFiles"));
jest.mock("expo-crypto", () => ({
  getRandomValues: bytes => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [
    { languageCode: "en", languageTag: "en-GB", regionCode: "GB", decimalSeparator: "." },
  ]),
}));
jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);

// Nothing has a size in Jest, and FlashList draws only the rows that fit.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(3000),
    measureFirstChildLayout: box(3000),
    measureItemLayout: box(100),
  };
});

beforeEach(() => {
  phoneStorage.reset();
  disk.reset();
});
