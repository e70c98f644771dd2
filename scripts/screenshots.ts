// Makes the README's pictures from sample data.
import { mkdirSync } from "node:fs";
import { seed } from "../e2e/support/seed";
import { withBrowser } from "../e2e/support/serve";
import { sampleTour, TOUR_TIME } from "../e2e/support/tour";

const PICTURES = {
  light: { screens: ["home", "shift", "week", "by person"], backdrop: "#d8d5cd" },
  dark: { screens: ["cover", "staff", "report", "check"], backdrop: "#0f0e0c" },
};

/** Long enough for photos to decode and for bars and sheets to finish moving. */
const SETTLE_MS = 900;

const strip = (shots, backdrop) => `
  <body style="margin: 0; width: max-content; display: flex; gap: 20px; padding: 20px; background: ${backdrop}">
    ${shots.map(shot => `<img width="390" style="border-radius: 28px" src="data:image/png;base64,${shot.toString("base64")}">`).join("")}
  </body>`;

void withBrowser(Number(process.env.PORT ?? 8096), async newContext => {
  const tour = await sampleTour();
  mkdirSync("docs/pictures", { recursive: true });
  for (const [colorScheme, { screens, backdrop }] of Object.entries(PICTURES)) {
    const page = await (await newContext({ colorScheme, deviceScaleFactor: 2 })).newPage();
    await page.clock.setFixedTime(new Date(TOUR_TIME));
    await seed(page, tour);
    const shots = [];
    for (const name of screens) {
      await page.goto(tour.screens[name]);
      await page.getByRole("heading").first().waitFor();
      await page.waitForTimeout(SETTLE_MS);
      shots.push(await page.screenshot());
    }
    const desk = await (
      await newContext({ isMobile: false, viewport: { width: 1700, height: 900 } })
    ).newPage();
    await desk.setContent(strip(shots, backdrop));
    await desk.locator("body").screenshot({ path: `docs/pictures/${colorScheme}.png` });
  }
});
