// Draws the app's icons and splash pictures into assets/.
import { chromium } from "@playwright/test";
import { browserOptions } from "../e2e/support/browser";
import { palettes } from "../src/theme";

const { light, dark } = palettes;

/** A worker in a hard hat, under a warehouse's half-open door. It fills a square of 100. */
const mark = (building, worker) => `
  <g fill="${building}" stroke="${building}" stroke-width="5" stroke-linejoin="round">
    <path d="M50 8 95 28V88H84.5V36H15.5V88H5V28Z" />
    <path d="M24.5 45H75.5" stroke-width="4.5" stroke-linecap="round" />
  </g>
  <g fill="${worker}">
    <path d="M39.5 62.5a10.5 10.5 0 0 1 21 0h1.5a1.5 1.5 0 0 1 0 3H38a1.5 1.5 0 0 1 0-3Z" />
    <path d="M41.5 67.2h17a8.5 8.5 0 0 1-17 0Z" />
    <path d="M31 88.5c0-7 6-11.5 13-11.5q6 3.5 12 0c7 0 13 4.5 13 11.5q0 2-2 2H33q-2 0-2-2Z" />
  </g>`;

const centred = (share, drawing) =>
  `<g transform="translate(50 50) scale(${share}) translate(-50 -52)">${drawing}</g>`;

const ground = (corner = 0) => `
  <linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="${light.primary[0]}" /><stop offset="1" stop-color="#35445c" />
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#ground)" />`;

const onSlate = mark(light.raised, dark.activeTab);

// Android shows only a circle 61% across of an adaptive icon, and 67% of a splash picture.
const ADAPTIVE = 0.48;
const SPLASH = 0.8;

const pictures = [
  ["icon", 1024, ground() + centred(0.7, onSlate)],
  ["icon-background", 432, ground()],
  ["icon-foreground", 1024, centred(ADAPTIVE, onSlate)],
  ["icon-monochrome", 1024, centred(ADAPTIVE, mark("#fff", "#fff"))],
  ["splash-light", 768, centred(SPLASH, mark(light.primary[1], dark.primary[0]))],
  ["splash-dark", 768, centred(SPLASH, mark(dark.main, dark.activeTab))],
  ["favicon", 96, ground(22) + centred(0.8, onSlate)],
];

const browser = await chromium.launch(browserOptions());
for (const [name, size, drawing] of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
}
await browser.close();
