import { type ReactElement, useEffect, useState } from "react";
import { discardExport } from "@/device/exportFiles";
import { newId } from "@/device/ids";
import { printToExport } from "@/device/printing";
import { themedStyles } from "@/hooks/useTheme";
import type { ScheduleDocument } from "@/lib/sharing/paper";
import { space } from "@/theme";
import { PreviewWait } from "./PreviewWait";

interface Printed {
  readonly Viewer: typeof import("react-native-pdf").default;
  readonly uri: string;
}

/** The viewer is a native module that Expo Go lacks, so its import can fail. */
async function printPreview(html: string): Promise<Printed> {
  const Viewer = (await import("react-native-pdf")).default;
  // The viewer reloads only when the address changes.
  const { uri } = await printToExport(`preview-${newId()}.pdf`, html);
  return { Viewer, uri };
}

const FIT_WIDTH = 0;

export function PdfPages({ html }: ScheduleDocument): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState<{ html: string; printed: Printed | null }>();
  useEffect(() => {
    let wanted = true;
    const printing = printPreview(html).catch(() => null);
    void printing.then(printed => wanted && setShown({ html, printed }));
    return () => {
      wanted = false;
      setShown(undefined);
      printing.then(printed => printed && discardExport(printed)).catch(() => undefined);
    };
  }, [html]);
  if (shown?.html !== html) return <PreviewWait failed={false} />;
  if (!shown.printed) return <PreviewWait failed />;
  const { Viewer, uri } = shown.printed;
  return (
    <Viewer
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      spacing={space.sm}
      style={styles.viewer}
      onError={() => setShown({ html, printed: null })}
    />
  );
}

const useStyles = themedStyles(theme => ({
  viewer: { flex: 1, marginHorizontal: space.gutter, backgroundColor: theme.canvas },
}));
