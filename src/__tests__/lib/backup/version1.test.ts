// Phones and backups in the field hold these bytes. Never regenerate them: teach the app to read them.
import { createRepository } from "@/storage/repository";
import { contentsOf, fixture } from "../../support/backups";
import { PhoneStorage } from "../../support/phoneStorage";

const { data, settings, exportedAt } = JSON.parse(fixture("version1/expected.json"));
const photo = name => new Uint8Array(fixture(`version1/${name}`));

test("a version 1 backup opens", async () => {
  expect(await contentsOf(fixture("version1/backup.zip"))).toEqual({
    data,
    settings,
    exportedAt,
    photos: { "mai.jpg": photo("mai.jpg"), "duc.jpg": photo("duc.jpg") },
    withoutPhoto: [],
  });
});

test("version 1 storage opens, and takes a change", async () => {
  const storage = new PhoneStorage();
  storage.disk = new Map(Object.entries(JSON.parse(fixture("version1/storage.json"))));
  const repository = createRepository(storage);
  expect(await repository.open()).toEqual({ data, settings });

  const light = { ...settings, theme: "light" };
  await repository.saveSettings(light);
  expect(await createRepository(storage.restart()).open()).toEqual({ data, settings: light });
});
