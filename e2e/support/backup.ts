import { readFileSync } from "node:fs";

const fixture = name => readFileSync(`src/__tests__/fixtures/version1/${name}`);

export const versionOne = {
  zip: fixture("backup.zip"),
  data: JSON.parse(fixture("expected.json")).data,
  photos: new Map(["mai.jpg", "duc.jpg"].map(name => [name, fixture(name)])),
};

export async function backUp(app, page) {
  const download = page.waitForEvent("download");
  await app.tap(/^Backup/);
  return download;
}

export async function pickBackup(app, page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await app.tap(/^Restore/);
  await (await chooser).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}

export async function deleteAll(app) {
  await app.tap(/^Delete all data/);
  await app.type("Type DELETE to confirm", "DELETE");
  await app.tap("Delete", app.dialog());
  await app.text("All data deleted").waitFor();
}

/** What IndexedDB holds, by key: "records" or "photos". */
export function stored(page, kind) {
  return page.evaluate(`new Promise(resolve => {
    indexedDB.open("warehouse-${kind}").onsuccess = ({ target: { result: database } }) => {
      const [name] = database.objectStoreNames;
      const store = database.transaction(name).objectStore(name);
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      values.onsuccess = () =>
        resolve(Object.fromEntries(keys.result.map((key, at) => [key, String(values.result[at])])));
    };
  })`);
}
