import { aDataset, someSettings } from "../../src/__tests__/support/builders";
import { createRepository } from "../../src/storage/repository";

/** Stores records and photos (name to bytes) in the browser, as the app itself would have. */
export async function seed(page, { data, settings, photos = new Map() }) {
  const values = new Map();
  const repository = createRepository({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  });
  await repository.open();
  await repository.replaceAll(aDataset(data), someSettings(settings));

  await page.route("**/seed", route =>
    route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' })
  );
  await page.goto("/seed");
  await page.evaluate(
    `(async ({ values, photos }) => {
      const fill = (database, name, entries) => new Promise((resolve, reject) => {
        const request = indexedDB.open(database);
        request.onupgradeneeded = () => request.result.createObjectStore(name);
        request.onsuccess = () => {
          const transaction = request.result.transaction(name, "readwrite");
          transaction.objectStore(name).clear();
          for (const [key, value] of entries) transaction.objectStore(name).put(value, key);
          transaction.oncomplete = resolve;
          transaction.onerror = reject;
        };
      });
      await fill("warehouse-records", "values", values);
      await fill("warehouse-photos", "photos", photos.map(([name, text]) => [name, Uint8Array.from(atob(text), c => c.charCodeAt(0))]));
    })(${JSON.stringify({ values: [...values], photos: [...photos].map(([name, bytes]) => [name, Buffer.from(bytes).toString("base64")]) })})`
  );
  await page.unroute("**/seed");
}
