import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { act } from "react";
import { Share } from "react-native";
import { CATALOGUE_LOADERS } from "@/i18n/languages";
import { shareChoices } from "@/store/shareChoices";
import { launch, relaunch, screen, settle, tap } from "../support/app";
import { anAssignment, aPerson, aShift } from "../support/builders";
import { disk, File } from "../support/phoneFiles";
import { lastShared } from "../support/shared";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("react-native-pdf", () => {
  const { View } = require("react-native");
  return { __esModule: true, default: props => <View testID="pdf" {...props} /> };
});

const mai = aPerson("Mai", { phone: "202 555 0143" });
const shift = aShift("2027-03-02", "08:00-16:00", { label: "A & B <dock>" });
const data = {
  staff: [mai],
  shifts: [shift],
  assignments: [anAssignment(shift, mai, "Confirmed")],
};
const PDF_NAME = "Schedule-2027-03-01-to-2027-03-07.pdf";

let prints = 0;

beforeEach(() => {
  jest.clearAllMocks();
  shareChoices.setState(shareChoices.getInitialState());
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  // As on a phone: a name of its own in the cache, and half a file if the disk fills up.
  printToFileAsync.mockImplementation(async ({ html }) => {
    disk.folders.add("file:///cache/Print");
    const file = new File(`file:///cache/Print/${++prints}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

const previewed = () => disk.files.get(screen.getByTestId("pdf").props.source.uri).toString();

async function shareAs(form) {
  await tap("Share");
  await tap(new RegExp(`^Share as ${form}`));
}

test("acceptance 6: Export PDF, then Share, opens the share sheet with that week's PDF", async () => {
  await launch({ data, url: "/schedule" });
  await tap("Export PDF");
  expect(previewed()).toContain("<h1>Schedule 1 Mar 2027–7 Mar 2027</h1>");
  await tap("Share");

  const { html, ...paper } = printToFileAsync.mock.lastCall[0];
  expect(paper).toMatchObject({ width: 842, height: 595, textZoom: 100 });
  expect(html).toContain("<title>Schedule 1 Mar 2027–7 Mar 2027</title>");
  expect(html).toContain("A &amp; B &lt;dock&gt;");
  expect(html).toContain("<b>✓</b><bdi>Mai</bdi>");
  expect(lastShared()).toMatchObject({
    name: PDF_NAME,
    text: html,
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("statuses stay off once turned off, and previews do not pile up", async () => {
  await launch({ data, url: "/schedule" });
  await tap("Export PDF");
  await tap(/^Statuses in the PDF/);
  expect(previewed()).not.toContain("✓");
  expect(disk.namesIn("cache")).toHaveLength(1);
  await tap("Back");
  expect(disk.namesIn("cache")).toEqual([]);
  await shareAs("PDF");
  expect(lastShared().text).toContain("Mai");
  expect(lastShared().text).not.toContain("✓");
});

test("the chosen language serves the PDF and the text, and leaves the app's alone", async () => {
  const words = { sharing: { weekTitle: "Planning du {{from}} au {{to}}" } };
  CATALOGUE_LOADERS.fr = async () => ({ default: words });
  await launch({ data, url: "/schedule" });
  await tap("Share");
  await tap(/^Written in/);
  await tap("Français");
  await tap(/^Share as PDF/);
  expect(lastShared().name).toBe(PDF_NAME);
  expect(lastShared().text).toMatch(/lang="fr"[^]*Planning du 1 mars 2027 au 7 mars 2027/);
  await shareAs("text");
  expect(Share.share.mock.lastCall[0].message).toMatch(/^Planning du[^]*■ mar\. 2 mars/);
});

test.each([
  ["Sharing is not available", () => isAvailableAsync.mockResolvedValueOnce(false)],
  ["No app took this", () => shareAsync.mockRejectedValueOnce(new Error("No activity"))],
  ["may be out of space", () => (disk.full = true)],
])("a failed share says %j, leaves no file and can be tried again", async (message, fail) => {
  await launch({ data, url: "/schedule" });
  fail();
  await shareAs("PDF");
  expect(screen.getByText(new RegExp(message))).toBeOnTheScreen();
  expect(disk.namesIn("cache")).toEqual([]);
  disk.full = false;
  await shareAs("PDF");
  expect(disk.namesIn("cache")).toEqual([`exports/${PDF_NAME}`]);
});

test("sharing again replaces the file, which stays until the next launch", async () => {
  await launch({ data, url: "/schedule" });
  await shareAs("PDF");
  await shareAs("PDF");
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(disk.namesIn("cache")).toEqual([`exports/${PDF_NAME}`]);
  await relaunch();
  expect(disk.namesIn("cache")).toEqual([]);
});

test("the PDF can be shared even when the viewer fails", async () => {
  await launch({ data, url: "/schedule-pdf?date=2027-03-07" });
  act(() => screen.getByTestId("pdf").props.onError(new Error("Cannot open")));
  await settle();
  expect(screen.getByText("No preview")).toBeOnTheScreen();
  await tap("Share");
  expect(lastShared().name).toBe(PDF_NAME);
});

test("a day is shown as text, then shared, and a refusal shows a toast", async () => {
  await launch({ data, url: "/schedule" });
  await tap(/^Actions for Tuesday/);
  await tap("Share this day");
  const shown = screen.getByText(/^Schedule Tue/).props.children;
  Share.share.mockRejectedValueOnce(new Error("No activity"));
  await tap("Share");
  expect(shown).toMatch(/08:00–16:00 A & B <dock>\nMai$/);
  expect(Share.share).toHaveBeenCalledWith({ message: shown });
  expect(screen.getByText(/No app took this/)).toBeOnTheScreen();
});

test("a person's week is shared from their page", async () => {
  await launch({ data, url: `/staff/${mai.id}` });
  await tap("Share their week");
  await tap("Share");
  expect(Share.share.mock.lastCall[0].message).toMatch(/^Mai\n[^]*Tue 2 Mar: 08:00–16:00/);
});

test("a preview of a date that does not exist gets a friendly page", async () => {
  await launch({ url: "/schedule-pdf?date=2027-02-30" });
  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
