import { attendance } from "./attendance";
import { common } from "./common";
import { sharing } from "./sharing";
import { operations } from "./operations";
import { report } from "./report";
import { samples } from "./samples";
import { schedule } from "./schedule";
import { settings } from "./settings";
import { staff } from "./staff";

export const en = {
  ...common,
  ...staff,
  ...schedule,
  ...attendance,
  ...sharing,
  ...report,
  ...samples,
  ...operations,
  ...settings,
};
