export const schedule = {
  shift: { unnamed: "Shift" },
} as const;
