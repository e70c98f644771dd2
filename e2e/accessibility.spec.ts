import axe from "axe-core";
import { expect, test } from "./support/test";
import { sampleTour, TOUR_TIME } from "./support/tour";

const SMALL_TARGETS = `[...document.querySelectorAll("button, input, [role=radio], [role=tab], [role=checkbox], [role=switch]")]
  .filter(one => one.checkVisibility() && !one.closest("[aria-hidden=true]"))
  .filter(one => { const { width, height } = one.getBoundingClientRect(); return Math.min(width, height) < 43.5; })
  .map(one => "Under 44 px: " + (one.ariaLabel ?? one.textContent))`;

async function faultsOn(page, name) {
  await page.getByRole("heading").first().waitFor();
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run()");
  const broken = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`)
  );
  return [...broken, ...(await page.evaluate(SMALL_TARGETS))].map(fault => `${name}: ${fault}`);
}

/** Each sheet and dialog: where to start, and the taps that open it. */
const OVERLAYS = [
  ["empty week", "Copy last week"],
  ["week", "Week actions"],
  ["week", "Share"],
  ["new shift", /^Crew/],
  ["new shift", /^Date/],
  ["new shift", "Pick the start time"],
  ["staff", "Mark absent"],
  ["edit staff", "Delete"],
  ["home", /no cover/],
  ["home", "Remove sample data"],
  ["more", /^Language/],
  ["more", /^Generate sample data/],
  ["more", /^Delete all data/],
];

for (const theme of ["light", "dark"]) {
  test.describe(theme, () => {
    test.use({ contextOptions: { reducedMotion: "reduce" } });
    test.slow();

    test("every screen passes axe and has targets of 44", async ({ app, page }) => {
      await app.launch({ settings: { theme } });
      const faults = await faultsOn(page, "first run");
      const { screens, ...samples } = await sampleTour();
      await app.launch({ ...samples, settings: { theme }, at: TOUR_TIME });
      for (const [name, url] of Object.entries(screens)) {
        await page.goto(url);
        if (name === "cover") await app.dialog().waitFor();
        faults.push(...(await faultsOn(page, name)));
      }
      expect(faults).toEqual([]);
    });

    test("so does every sheet and dialog, which Escape closes", async ({ app, page }) => {
      const { screens, ...samples } = await sampleTour();
      await app.launch({ ...samples, settings: { theme }, at: TOUR_TIME });
      const faults = [];
      for (const [screen, control] of OVERLAYS) {
        await page.goto(screens[screen]);
        await app.tap(control);
        await page.locator("[inert]").waitFor();
        faults.push(...(await faultsOn(page, String(control))));
        await page.keyboard.press("Escape");
        await expect(app.dialog()).toHaveCount(0);
      }
      expect(faults).toEqual([]);
    });
  });
}
