import { formatFor } from "@/i18n/format";
import { LANGUAGES } from "@/lib/records/model";
import { readTime } from "@/lib/time/clockTime";
import { calendarWeeks, dayOf, isDay, monthOf, plusMonths, weekOf } from "@/lib/time/days";
import { minutesWorked } from "@/lib/time/span";
import { aShift } from "../support/builders";

test.each([
  "6",
  "06",
  "600",
  "0600",
  "6:00",
  "6.00",
  "6,00",
  "6h00",
  "6h",
  "6am",
  "6 A.M.",
  "６：００",
  "६:००",
  "6時",
  " 6:00 ",
])("%s is 06:00", typed => {
  expect(readTime(typed, "start")).toBe("06:00");
});

test.each([
  ["12am", "00:00"],
  ["12pm", "12:00"],
  ["2:30pm", "14:30"],
  ["1430", "14:30"],
  ["0", "00:00"],
  ["123", "01:23"],
])("%s is %s", (typed, time) => {
  expect(readTime(typed, "start")).toBe(time);
});

test.each(["", "25:00", "24:01", "6:60", "6.5", "13pm", "noon", "-6", "12345"])(
  "%j is refused",
  typed => {
    expect(readTime(typed, "end")).toBeNull();
  }
);

test("only an end may be 24:00", () => {
  expect(readTime("24:00", "end")).toBe("00:00");
  expect(readTime("24:00", "start")).toBeNull();
});

test.each([
  ["UTC", "2027-03-01", "16:00-00:00", 8],
  ["Europe/Paris", "2027-03-27", "22:00-06:00", 7],
  ["Europe/Paris", "2027-10-30", "22:00-06:00", 9],
])("in %s, %s %s lasts %d hours", (zone, date, times, hours) => {
  setTimeZone(zone);
  expect(minutesWorked(aShift(date, times))).toBe(hours * 60);
});

test.each(["America/Los_Angeles", "Asia/Tokyo", "Pacific/Kiritimati"])(
  "days do not slip in %s",
  zone => {
    setTimeZone(zone);
    expect(calendarWeeks("2027-03-20")[2][0]).toBe("2027-03-15");
    expect(formatFor("en-GB").day("2027-03-15", "long")).toMatch(/^Monday,? 15 March$/);
    expect([dayOf(new Date(2027, 2, 15, 0, 5)), dayOf(new Date(2027, 2, 15, 23, 55))]).toEqual([
      "2027-03-15",
      "2027-03-15",
    ]);
    expect(plusMonths("2027-01-31", 1)).toBe("2027-02-28");
  }
);

test.each(LANGUAGES)("1 March stands under Monday, in the first column, in %s", language => {
  const [[first]] = calendarWeeks("2027-03-10");
  const monday = new Date(2024, 0, 1).toLocaleDateString(language, { weekday: "short" });
  expect([first, formatFor(language).day(first, "weekday")]).toEqual(["2027-03-01", monday]);
});

test("weeks run Monday to Sunday across a year's end", () => {
  expect(weekOf("2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
  expect(monthOf("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test.each(["2027-02-30", "2027-3-1", "2027-13-01", "tomorrow", "", undefined])(
  "%j is not a day",
  text => {
    expect(isDay(text)).toBe(false);
  }
);
