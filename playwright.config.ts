import { defineConfig } from "@playwright/test";
import { browserOptions, phoneOptions } from "./e2e/support/browser";

const port = Number(process.env.PORT ?? 8099);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...phoneOptions,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: browserOptions(),
    actionTimeout: 15_000,
  },
  webServer: { command: `sirv dist --single --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
