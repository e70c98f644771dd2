import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { PAPER_ON_SCREEN, type ScheduleDocument } from "@/lib/sharing/paper";
import { space } from "@/theme";

const { width, gap } = PAPER_ON_SCREEN;

/** The HTML that will be printed, fitted to the screen or at its full size. */
export function PdfPages({ html, pageCount }: ScheduleDocument): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const scale = zoomed ? 1 : room / width;
  const height = pageCount * (PAPER_ON_SCREEN.height + gap);
  return (
    <View style={styles.frame} onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      <div
        role="region"
        aria-label={t("sharing.preview")}
        tabIndex={0}
        style={{ flex: 1, overflowX: zoomed ? "auto" : "hidden", overflowY: "auto" }}
      >
        <div style={{ width: width * scale, height: height * scale, overflow: "hidden" }}>
          <iframe
            title={t("sharing.preview")}
            srcDoc={html}
            tabIndex={-1}
            width={width}
            height={height}
            style={{
              border: 0,
              colorScheme: "light",
              pointerEvents: "none",
              transform: `scale(${scale})`,
              transformOrigin: "0 0",
            }}
          />
        </div>
      </div>
      <View style={styles.zoom}>
        <IconButton
          icon={zoomed ? "zoom-out" : "zoom-in"}
          label={t(zoomed ? "sharing.zoomOut" : "sharing.zoomIn")}
          onPress={() => setZoomed(!zoomed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: space.gutter },
  zoom: { position: "absolute", right: 0, bottom: space.md },
});
