import { expect, test } from "./support/test";

test("an announcement is posted, filtered, deleted and brought back", async ({ app }) => {
  await app.launch({ url: "/announcements" });
  await app.tap("New announcement");
  await app.type("Title", "A & B <dock>");
  await app.tap("Urgent");
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("Info");
  await app.tap("Show all");
  await app.tap(/A & B <dock>.*Urgent/);
  await app.tap("Delete");
  await app.tap("Delete", app.dialog());
  await expect(app.text("No announcements yet")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text("A & B <dock>")).toBeVisible();
});
