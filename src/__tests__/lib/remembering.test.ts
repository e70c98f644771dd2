import { i18n, remembering } from "@/i18n/setup";

test("remembered texts follow their values, also past the most that are kept", () => {
  const t = remembering(i18n.t);
  for (let count = 0; count < 2500; count += 1) t("staff.count", { count });
  expect([1, 2, 1].map(count => t("staff.count", { count }))).toEqual([
    "1 person",
    "2 people",
    "1 person",
  ]);
  expect(["Mai", "Duc"].map(name => t("cover.findFor", { name }))).toEqual([
    "Find cover for Mai",
    "Find cover for Duc",
  ]);
});
