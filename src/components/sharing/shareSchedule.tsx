import { i18n } from "@/i18n/setup";
import { dayText, personWeekText, weekText } from "@/lib/sharing/scheduleText";
import type { Wording } from "@/lib/sharing/wording";
import type { Day } from "@/lib/time/days";
import { present } from "@/store/overlays";
import { currentRecords } from "@/store/records";
import { shareText } from "@/store/share";
import { currentWording } from "@/store/shareChoices";
import { showError } from "@/store/toast";
import { MessageSheet } from "./MessageSheet";
import { shareWeekPdf } from "./weekPdf";
import { type WeekForm, WeekSheet } from "./WeekSheet";

/** Offers the week of a day as a PDF or as text. */
export async function shareWeek(day: Day): Promise<void> {
  const form = await present<WeekForm>(close => <WeekSheet day={day} onChoose={close} />);
  if (form === "pdf") await shareWeekPdf(day);
  if (form === "text") await shareText(weekText(currentRecords(), day, currentWording()));
}

async function shareMessage(title: string, write: (wording: Wording) => string): Promise<void> {
  const message = await present<string>(close => (
    <MessageSheet title={title} write={write} onShare={close} />
  ));
  if (message) await shareText(message);
}

export function shareDay(day: Day): Promise<void> {
  return shareMessage(i18n.t("sharing.shareDay"), wording =>
    dayText(currentRecords(), day, wording)
  );
}

export async function sharePersonWeek(staffId: string, day: Day): Promise<void> {
  const person = currentRecords().staff.get(staffId);
  if (!person) return showError(i18n.t("errors.gone"));
  await shareMessage(i18n.t("sharing.shareWeek"), wording =>
    personWeekText(currentRecords(), person, day, wording)
  );
}
