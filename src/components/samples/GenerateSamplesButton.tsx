import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/ui/Button";
import { useTranslation } from "@/hooks/useTranslation";
import { DEFAULT_OPTIONS } from "@/lib/samples/plan";
import { addSamples, loadGenerator } from "@/store/samples";

/** One tap for the default set. It asks nothing, so it belongs where there are no samples yet. */
export function GenerateSamplesButton(): ReactElement {
  const { t } = useTranslation();
  // Fetched while the welcome is being read. If that fails, the tap tries again and says so.
  useEffect(() => void loadGenerator().catch(() => undefined), []);
  return (
    <Button
      kind="secondary"
      icon="layers"
      label={t("samples.generate")}
      onPress={() => addSamples(DEFAULT_OPTIONS)}
    />
  );
}
