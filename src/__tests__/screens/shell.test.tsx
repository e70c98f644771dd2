import { aPerson } from "../support/builders";
import { launch, relaunch, screen, tap } from "../support/app";
import { phoneStorage } from "../support/phoneStorage";

test("the five tabs each open their screen", async () => {
  await launch();
  for (const [name, path] of [
    ["Staff", "/staff"],
    ["Schedule", "/schedule"],
    ["Operations", "/operations"],
    ["More", "/more"],
    ["Home", "/"],
  ]) {
    await tap(name, "tab");
    expect(screen).toHavePathname(path);
  }
});

test("unreadable data is reported and left alone, and opens once it can be read", async () => {
  await launch({ data: { staff: [aPerson("Mai")] } });
  const whole = phoneStorage.disk.get("staff");
  phoneStorage.disk.set("staff", whole.slice(0, 20));
  phoneStorage.writes = [];
  await relaunch();
  expect(screen.getByText("Your records could not be read")).toBeOnTheScreen();
  expect(phoneStorage.writes).toEqual([]);

  phoneStorage.disk.set("staff", whole);
  await tap("Try again");
  expect(screen.getByRole("tab", { name: "Staff" })).toBeOnTheScreen();
});
