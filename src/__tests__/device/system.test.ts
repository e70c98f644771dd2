import { addEventListener, configure } from "@react-native-community/netinfo";
import { loadAsync } from "expo-font";
import { impactAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { Appearance } from "react-native";
import { matchSystemChrome } from "@/device/appearance";
import { loadTypeface } from "@/device/fonts";
import { buzz } from "@/device/haptics";
import { deviceLanguage, localeTag } from "@/device/locale";
import { watchNetwork } from "@/device/network";

jest.mock("expo-font", () => ({ loadAsync: jest.fn(async () => {}) }));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [["in-ID"], "id", "id-ID"],
  [["de-DE", "fr-CH"], "fr", "fr-CH"],
  [["zh-TW"], "zh", "zh"],
  [["ar-EG"], "en", "en"],
])("a phone set to %j gets %s, formatted as %s", (tags, language, tag) => {
  getLocales.mockReturnValue(
    tags.map(one => ({ languageCode: one.slice(0, 2), regionCode: one.slice(3) }))
  );
  expect([deviceLanguage(), localeTag(language)]).toEqual([language, tag]);
});

test("the system's font stands in for one that does not load", async () => {
  expect(await loadTypeface("vi")).toBe("Jakarta");
  loadAsync.mockRejectedValueOnce(new Error("No space left on device"));
  expect(await loadTypeface("vi")).toBe("system");
});

test("a tap works on a phone that cannot vibrate", async () => {
  const refusal = Promise.reject(new Error("no motor"));
  const caught = jest.spyOn(refusal, "catch");
  impactAsync.mockReturnValueOnce(refusal);
  buzz("light");
  await expect(caught.mock.results[0].value).resolves.toBeUndefined();
});

test("the System theme hands the choice back to the phone", () => {
  const setScheme = jest.spyOn(Appearance, "setColorScheme");
  for (const choice of ["dark", "system"]) matchSystemChrome({ choice, canvas: "#000" });
  expect(setScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});

test("the network is watched only once NetInfo's own requests are off", async () => {
  const heard = [];
  addEventListener.mockImplementation(listener => {
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    for (const isConnected of [null, true]) listener({ isConnected });
  });
  await watchNetwork(connected => heard.push(connected));
  expect(heard).toEqual([false, true]);
});
