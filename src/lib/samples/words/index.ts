import type { Language } from "@/lib/records/model";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { hi } from "./hi";
import { id } from "./id";
import { ja } from "./ja";
import { ko } from "./ko";
import { ms } from "./ms";
import type { Words } from "./types";
import { vi } from "./vi";
import { zh } from "./zh";

export const WORDS: Record<Language, Words> = { en, vi, zh, fr, hi, id, ja, ko, ms, es };
