import { getLocales } from "expo-localization";
import { palettes } from "@/theme";
import { launch, relaunch, screen, tap } from "../support/app";
import { aPerson } from "../support/builders";

const ja = require("@/i18n/catalogues/ja.json");
const id = require("@/i18n/catalogues/id.json");

test("acceptance 12: Japanese and Dark apply at once and outlast a restart", async () => {
  await launch({ url: "/more" });
  await tap("Dark");
  await tap(/^Language/);
  await tap("日本語");
  const expectJapaneseAndDark = () =>
    expect(screen.getByRole("heading", { name: ja.tabs.more })).toHaveStyle({
      color: palettes.dark.main,
    });
  expectJapaneseAndDark();
  await relaunch({ url: "/more" });
  expectJapaneseAndDark();
});

test("names are sorted as the language sorts them", async () => {
  const staff = ["Ñoño", "Oscar", "Nuria", "Álvaro"].map(name => aPerson(name));
  await launch({ url: "/staff", data: { staff }, settings: { language: "es" } });
  expect(
    screen.getAllByText(/^(Ñoño|Oscar|Nuria|Álvaro)$/).map(text => text.props.children)
  ).toEqual(["Álvaro", "Nuria", "Ñoño", "Oscar"]);
});

test("the first run follows the first device language that the app speaks", async () => {
  getLocales.mockReturnValue([
    { languageCode: "de", regionCode: "DE" },
    { languageCode: "in", regionCode: "ID" },
  ]);
  await launch();
  expect(screen.getByText(id.home.welcomeTitle)).toBeOnTheScreen();
});
