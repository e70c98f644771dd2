import { formatFor } from "@/i18n/format";
import { i18n } from "@/i18n/setup";

export const english = { language: "en", t: i18n.getFixedT("en"), format: formatFor("en-GB") };
