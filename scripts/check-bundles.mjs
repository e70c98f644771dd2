// Exports the Android and iOS bundles, which catches code that only a browser accepts.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

const MOST_FONT_BYTES = 1_530_000;

const folder = mkdtempSync(join(tmpdir(), "bundles-"));
after(() => rmSync(folder, { recursive: true }));
// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync("expo", ["export", "-p", "android", "-p", "ios", "--output-dir", folder, ...bytecode]);

const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
const sizeOf = path => statSync(join(folder, path)).size;

for (const platform of ["android", "ios"]) {
  test(`the ${platform} export keeps its fonts small`, t => {
    const { bundle, assets } = fileMetadata[platform];
    const fonts = assets.filter(({ ext }) => ext === "ttf" || ext === "otf");
    const bytes = fonts.reduce((sum, { path }) => sum + sizeOf(path), 0);
    t.diagnostic(`code ${sizeOf(bundle)} bytes, ${fonts.length} fonts ${bytes} bytes`);
    assert.ok(bytes > 0 && bytes <= MOST_FONT_BYTES, `The fonts take ${bytes} bytes.`);
  });
}
