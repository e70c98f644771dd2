import { writePhoto } from "@/device/photoStore";
import { i18n } from "@/i18n/setup";
import { removeSamples, replaceSamples } from "@/lib/samples/changes";
import type { Samples } from "@/lib/samples/generate";
import type { SampleOptions } from "@/lib/samples/plan";
import { commit, type CommitOptions } from "./commit";
import { showTips } from "./samplesTips";
import { settingsStore } from "./settings";
import { showError, showToast } from "./toast";

/** Everyone meets the same crew, and meets them again when the samples are brought up to date. */
const SEED = 1;

/** The share of the progress bar that goes to making the records. The rest is storing them. */
const MAKING = 0.4;

type Run = Pick<CommitOptions, "onProgress" | "signal">;

export const loadGenerator = (): Promise<typeof import("@/lib/samples/generate")> =>
  import("@/lib/samples/generate");

async function make(options: SampleOptions, { onProgress, signal }: Run): Promise<Samples | null> {
  try {
    const { generateSamples } = await loadGenerator();
    const { language } = settingsStore.getState().settings;
    return await generateSamples({ ...options, seed: SEED, now: new Date(), language }, done => {
      if (signal?.aborted) throw new Error("Cancelled");
      onProgress?.(done * MAKING);
    });
  } catch {
    if (!signal?.aborted) showError(i18n.t("errors.loadFailed"));
    return null;
  }
}

async function store({ data, photos }: Samples, { onProgress, signal }: Run): Promise<boolean> {
  const { saved } = await commit(records => replaceSamples(records, data), {
    signal,
    onProgress: done => onProgress?.(MAKING + done * (1 - MAKING)),
    async writePhotos() {
      for (const [name, jpeg] of photos) await writePhoto(name, jpeg);
    },
  });
  return saved;
}

/** Replaces any earlier samples, all or nothing. Resolves to whether it did. */
export async function addSamples(options: SampleOptions, run: Run = {}): Promise<boolean> {
  const samples = await make(options, run);
  const saved = samples !== null && (await store(samples, run));
  if (saved) {
    showTips(true);
    showToast(i18n.t("samples.added"));
  } else if (run.signal?.aborted) {
    showToast(i18n.t("samples.cancelled"), { tone: "neutral" });
  }
  return saved;
}

/** Not undoable, since undo would have to keep the photos. */
export async function clearSamples(): Promise<void> {
  const { saved } = await commit(removeSamples);
  if (!saved) return;
  showTips(true);
  showToast(i18n.t("samples.removed"));
}
