import type { Language } from "@/lib/records/model";
import { en } from "./en";
import type { Words } from "./types";

export const WORDS: Partial<Record<Language, Words>> & { en: Words } = { en };
