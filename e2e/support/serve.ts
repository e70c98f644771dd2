import { spawn } from "node:child_process";
import { setTimeout } from "node:timers/promises";
import { chromium } from "@playwright/test";
import { browserOptions, phoneOptions } from "./browser";

/** Serves dist/ and starts Chromium for a script. `work` is given a way to make phone-sized contexts. */
export async function withBrowser(port, work) {
  const baseURL = `http://127.0.0.1:${port}`;
  const server = spawn(
    "sirv",
    `dist --single --dev --quiet --host 127.0.0.1 --port ${port}`.split(" ")
  );
  const browser = await chromium.launch(browserOptions());
  try {
    for (let tries = 0; tries < 50 && !(await fetch(baseURL).catch(() => null)); tries += 1)
      await setTimeout(100);
    await work(options => browser.newContext({ ...phoneOptions, baseURL, ...options }));
  } finally {
    await browser.close();
    server.kill();
  }
}
