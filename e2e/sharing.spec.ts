import { anAssignment, aPerson, aShift } from "../src/__tests__/support/builders";
import { ATTENDANCE } from "../src/lib/records/model";
import { daysIn, weekOf } from "../src/lib/time/days";
import { catchPrints, printAndRead } from "./support/pdf";
import { expect, test } from "./support/test";

const PREVIEW = "/schedule-pdf?date=2027-03-03";
const TITLE = "Schedule 1 Mar 2027–7 Mar 2027";
const HARD_NAMES = [
  "Maximiliana Wolfeschlegelsteinhausenbergerdorff-Montgomeries",
  "A & B <dock>",
  "Nguyễn Thị Mai",
  "김하늘",
  "आरव",
];
const SHIFTS = { Morning: "06:00-14:00", Afternoon: "14:00-22:00", Night: "22:00-06:00" };

const numbered = (count, stem = "Worker") =>
  Array.from({ length: count }, (_, place) => `${stem} ${100 + place}`);

/** Three shifts a day for a week, with a third of the people on each. */
function aWeekOf(names) {
  const staff = names.map(name => aPerson(name));
  const shifts = daysIn(weekOf("2027-03-01")).flatMap(day =>
    Object.entries(SHIFTS).map(([label, times]) => aShift(day, times, { label }))
  );
  const assignments = shifts.flatMap((shift, turn) =>
    staff
      .filter((_, place) => place % 3 === turn % 3)
      .map((person, place) => anAssignment(shift, person, ATTENDANCE[(place + turn) % 3]))
  );
  return { staff, shifts, assignments };
}

const squeezed = text => text.normalize("NFC").replace(/\s/g, "");

for (const [crew, names, pageCount] of [
  ["45 short names, on one page", numbered(45), 1],
  ["21 shifts of 15 people with hard names", [...HARD_NAMES, ...numbered(40)]],
  ["shifts too long for one page", numbered(210)],
  ["the widest letters", ["W", "M", "漢", "ẫ"].flatMap(one => numbered(9, one.repeat(56)))],
  ["names that only just wrap", numbered(120, "Mohammad Nguyen")],
]) {
  test(`the printed PDF holds every name: ${crew}`, async ({ app, page, browser }, info) => {
    const lastPrint = await catchPrints(page);
    await app.launch({ data: aWeekOf(names), url: PREVIEW });
    await app.tap("Share");
    const { html } = await lastPrint();
    const pages = await printAndRead(browser, html, info.outputPath("week.pdf"));

    if (pageCount) expect(pages).toHaveLength(pageCount);
    for (const [place, { text, size, left, right, bottom }] of pages.entries()) {
      expect(size).toEqual([842, 595]);
      for (const heading of [TITLE, "Made 1 Mar 2027, 07:00", "Mon 1 Mar", "Sun 7 Mar"])
        expect(text).toContain(heading);
      expect(text).toContain(`Page ${place + 1} of ${pages.length}`);
      expect(left).toBeGreaterThan(27);
      expect(right).toBeLessThan(842 - 27);
      expect(bottom).toBeLessThan(595 - 27);
    }
    const everything = squeezed(pages.map(({ text }) => text).join(""));
    const miscounted = names.filter(name => everything.split(squeezed(name)).length - 1 !== 7);
    expect(miscounted).toEqual([]);
  });
}

test("the preview is what gets printed, with or without statuses", async ({ app, page }) => {
  const lastPrint = await catchPrints(page);
  await app.launch({ data: aWeekOf(HARD_NAMES), url: PREVIEW });
  const preview = page.frameLocator("iframe[title='Schedule PDF']");
  await expect(preview.getByRole("heading")).toHaveText(TITLE);
  await expect(preview.getByText("A & B <dock>")).toHaveCount(7);
  await expect(preview.getByText("✓ Confirmed")).toBeVisible();

  await app.tap(/^Statuses in the PDF/);
  await expect(preview.getByText("✓")).toHaveCount(0);
  const tabTitle = await page.title();
  await app.tap("Share");
  const { html, suggestedName } = await lastPrint();
  expect(suggestedName).toBe("Schedule-2027-03-01-to-2027-03-07");
  expect(html).toContain("김하늘");
  expect(html).not.toMatch(/[✓✕○]/);
  await expect(page).toHaveTitle(tabTitle);
});

test("an empty week prints one page that says so", async ({ app, page, browser }, info) => {
  const lastPrint = await catchPrints(page);
  await app.launch({ url: PREVIEW });
  await app.tap("Share");
  const pages = await printAndRead(browser, (await lastPrint()).html, info.outputPath("week.pdf"));
  expect(pages.map(({ text }) => text)).toEqual([expect.stringContaining("No shifts")]);
});

test("the week's PDF is 2 taps from Schedule", async ({ app, page }) => {
  const lastPrint = await catchPrints(page);
  await app.launch({ data: aWeekOf(HARD_NAMES), url: "/schedule" });
  await app.tap("Share");
  await app.tap(/^Share as PDF/);
  expect((await lastPrint()).html).toContain(`<h1>${TITLE}</h1>`);
  expect(app.taps).toBe(2);
});

test("a browser that cannot share copies the week's text", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.launch({ data: aWeekOf(HARD_NAMES), url: "/schedule" });
  await app.tap("Share");
  await app.tap(/^Share as text/);
  await expect(app.toast()).toContainText("Copied");
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain(`${TITLE}\n\n■ Mon 1 Mar\n06:00–14:00 Morning\n`);
});
