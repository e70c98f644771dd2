import { execFileSync } from "node:child_process";

/** Stands in for the print dialog. Returns a function that waits for what it was last given. */
export async function catchPrints(page) {
  await page.addInitScript(() => {
    window.print = () => {
      top.printed = {
        suggestedName: top.document.title,
        html: `<!doctype html>${document.documentElement.outerHTML}`,
      };
      window.dispatchEvent(new Event("afterprint"));
    };
  });
  return async () => {
    const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
    await page.evaluate(() => delete window.printed);
    return printed;
  };
}

/** Prints HTML in Chromium and reads the PDF back: each page's text, and where its words lie. */
export async function printAndRead(browser, html, path) {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  const read = option =>
    execFileSync("pdftotext", [option, "-enc", "UTF-8", path, "-"], { maxBuffer: 1e8 }).toString();
  const texts = read("-raw").split("\f");
  return read("-bbox")
    .split("<page ")
    .slice(1)
    .map((boxes, place) => {
      const numbers = name => [...boxes.matchAll(RegExp(`${name}="(.+?)"`, "g"))].map(m => +m[1]);
      return {
        text: texts[place],
        size: [numbers("width")[0], numbers("height")[0]].map(Math.round),
        left: Math.min(...numbers("xMin")),
        right: Math.max(...numbers("xMax")),
        bottom: Math.max(...numbers("yMax")),
      };
    });
}
