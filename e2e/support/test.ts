import { test as base, expect } from "@playwright/test";
import { seed } from "./seed";

export { expect };

const TAPPABLE = ["button", "radio", "tab", "checkbox", "switch"];

function appOn(page) {
  const app = {
    taps: 0,
    /** Opens the app at a time (UTC unless it says otherwise), with `data` stored first. */
    async launch({ data, settings, photos, url = "/", at = "2027-03-01T07:00:00Z" } = {}) {
      await page.clock.setFixedTime(new Date(at));
      if (data || settings) await seed(page, { data, settings, photos });
      await page.goto(url);
      await page.getByRole("heading", { level: 1 }).first().waitFor();
    },
    /** The control with this name. A string must be the whole name. */
    control: (name, scope = page) =>
      TAPPABLE.map(role => scope.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b)),
    async tap(name, scope = page) {
      app.taps += 1;
      await app.control(name, scope).click();
    },
    type: (label, text) => page.getByRole("textbox", { name: label, exact: true }).fill(text),
    /** Text on the screen in front. Screens beneath it stay in the page, hidden. */
    text: text =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(":not([aria-hidden=true] *)"))
        .filter({ visible: true }),
    dialog: () => page.getByRole("dialog").or(page.getByRole("alertdialog")),
    toast: () => page.getByTestId("toast"),
  };
  return app;
}

/** Every test fails on a console error or a request that leaves the app's origin. */
export const test = base.extend({
  app: [
    async ({ page, context, baseURL }, use) => {
      const faults = [];
      context.on(
        "console",
        message =>
          message.type() === "error" && faults.push(`${message.text()} ${message.location().url}`)
      );
      context.on("weberror", error => faults.push(error.error().stack));
      context.on("request", request => {
        const url = request.url();
        if (!url.startsWith("data:") && new URL(url).origin !== baseURL)
          faults.push(`Request to ${url}`);
      });
      await use(appOn(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
