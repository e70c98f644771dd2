// Draws the sample crew's portraits and writes them, as JPEGs, into a module of the generator.
import { writeFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { browserOptions } from "../e2e/support/browser";

const OUTPUT = "src/lib/samples/portraits.json";
const SIZE = 192;

const SKINS = ["#f3cfb0", "#e6b48c", "#cf9868", "#b07a4e", "#85552f"];
const HAIRS = ["#23201f", "#3d2a20", "#6b4226", "#8d8a88"];
const WALLS = ["#c9d8e6", "#e9d9bd", "#cde0d2", "#e6cfca", "#d6d1e6"];
const SHIRTS = ["#3f516d", "#2f5d5a", "#5a4a63", "#44484f"];
const VESTS = ["#f08a24", "#cfdc3a"];

const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;
const line = (d, stroke, width) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const disc = (x, y, r, fill) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

const PARTED = "M30 46C27 14 73 14 70 46C66 38 60 35 56 28C50 35 38 37 30 46Z";
const CENTRED = "M30 46C27 15 73 15 70 46C66 36 56 34 50 29C44 34 34 36 30 46Z";
const CROPPED = "M31 44C27 15 73 15 69 44L66 34C58 30 42 30 34 34Z";
const SWEPT = "M31 45C24 26 36 14 52 17C68 14 75 29 69 45L66 33C56 37 42 34 36 31Z";

/** Each style is what lies behind the head, then what lies over it. */
const STYLES = {
  long: hair => [shape("M27 44C25 10 75 10 73 44L76 80H24Z", hair), shape(CENTRED, hair)],
  bob: hair => [shape("M26 44C25 11 75 11 74 44C77 72 23 72 26 44Z", hair), shape(PARTED, hair)],
  bun: hair => [disc(50, 17, 9, hair), shape(CENTRED, hair)],
  ponytail: hair => [
    shape("M62 26C84 26 74 54 82 68C66 68 66 50 62 26Z", hair),
    shape(PARTED, hair),
  ],
  curls: hair => [
    [0, 1, 2, 3, 4, 5, 6, 7, 8]
      .map(step => 2.75 + step * 0.49)
      .map(angle => disc(50 + 19 * Math.cos(angle), 41 + 19 * Math.sin(angle), 9, hair))
      .join(""),
    shape(CROPPED, hair),
  ],
  cropped: hair => ["", shape(CROPPED, hair)],
  swept: hair => ["", shape(SWEPT, hair)],
  helmet: hair => [
    "",
    shape(CROPPED, hair) +
      shape("M29 35C29 9 71 9 71 35Z", "#f6c431") +
      line("M50 16V27", "#ffe17d", 6) +
      line("M27 35H73", "#dfa716", 4),
  ],
  cap: hair => [
    "",
    shape(CROPPED, hair) +
      shape("M30 35C29 12 71 12 70 35Z", "#4a5c78") +
      shape("M27 38C34 28 66 28 73 38C60 34 40 34 27 38Z", "#33425a"),
  ],
};

const EXTRAS = {
  glasses: () =>
    `<g fill="none" stroke="#2b2a28" stroke-width="1.4"><circle cx="42.5" cy="46" r="5.4"/>` +
    `<circle cx="57.5" cy="46" r="5.4"/><path d="M48 45.5H52"/></g>`,
  beard: hair => shape("M32 48C31 76 69 76 68 48C65 57 60 55 50 53.5C40 55 35 57 32 48Z", hair),
  earrings: () => disc(31, 53, 1.8, "#f2c14e") + disc(69, 53, 1.8, "#f2c14e"),
};

// Women and men alternate, as the crew's names do. Each is a style, a skin, a hair and an extra.
const PEOPLE = [
  ["long", 1, 0],
  ["swept", 0, 1, "glasses"],
  ["bun", 2, 1, "earrings"],
  ["helmet", 2, 0],
  ["bob", 0, 2, "glasses"],
  ["cropped", 3, 0, "beard"],
  ["ponytail", 1, 1],
  ["cap", 1, 0],
  ["curls", 4, 0, "earrings"],
  ["swept", 2, 3],
  ["long", 3, 1, "glasses"],
  ["helmet", 0, 2, "beard"],
  ["bob", 2, 0],
  ["cropped", 4, 0, "glasses"],
  ["bun", 0, 3, "glasses"],
  ["swept", 1, 0],
];

function draw([style, skinNumber, hairNumber, extra], index) {
  const [skin, hair] = [SKINS[skinNumber], HAIRS[hairNumber]];
  const [behind, over] = STYLES[style](hair);
  const neck = "M43 60H57V75C54 81 46 81 43 75Z";
  return `<svg viewBox="4 4 92 92" width="${SIZE}" height="${SIZE}" style="display:block">
    ${shape("M0 0H100V100H0Z", WALLS[index % WALLS.length])}${behind}
    ${shape("M13 100C13 80 26 76 43 72H57C74 76 87 80 87 100Z", SHIRTS[index % SHIRTS.length])}
    ${shape("M23 100L25 78L39 73L47 100ZM77 100L75 78L61 73L53 100Z", VESTS[index % 3 === 1 ? 1 : 0])}
    ${line("M31.5 77L34 100M68.5 77L66 100", "#f1f1ec", 3.4)}
    ${shape(neck, skin)}${shape(neck, "#00000022")}
    ${disc(31.5, 48, 3.6, skin)}${disc(68.5, 48, 3.6, skin)}
    ${shape("M32 42C32 18 68 18 68 42V48C68 74 32 74 32 48Z", skin)}
    ${extra ? EXTRAS[extra](hair) : ""}
    ${disc(42.5, 46, 1.8, "#26201c")}${disc(57.5, 46, 1.8, "#26201c")}
    ${line("M39 40.5Q42 38.8 45.5 40M61 40.5Q58 38.8 54.5 40", hair, 1.4)}
    ${line("M48.5 52Q50 53.2 51.5 52", "#00000044", 1.2)}
    ${shape("M44 57H56C54.5 62.5 45.5 62.5 44 57Z", "#fffaf3")}${over}
  </svg>`;
}

async function main() {
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage();
  const jpegs = [];
  for (const [index, person] of PEOPLE.entries()) {
    await page.setContent(draw(person, index));
    const jpeg = await page.locator("svg").screenshot({ type: "jpeg", quality: 70 });
    jpegs.push(jpeg.toString("base64"));
  }
  await browser.close();
  writeFileSync(OUTPUT, `${JSON.stringify(jpegs, null, 2)}\n`);
}

void main();
