import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/ui/Sheet";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { type ClockTime, clockTime } from "@/lib/time/clockTime";
import { present } from "@/store/overlays";
import { corner, measure } from "@/theme";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

interface KeyProps {
  readonly label: string;
  readonly chosen?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function Key({ label, chosen, disabled, onPress }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      haptic="selection"
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, chosen && styles.chosen]}
    >
      <Text variant="strong" ink={chosen ? "onPrimary" : "main"} fixed>
        {label}
      </Text>
    </Touchable>
  );
}

function TimeSheet({
  title,
  onPick,
}: {
  readonly title: string;
  readonly onPick: (time: ClockTime) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState<number | null>(null);
  return (
    <Sheet
      title={title}
      subtitle={t(hour === null ? "shift.pickHour" : "shift.pickMinute")}
      footer={
        <HStack gap="xs">
          {MINUTES.map(minute => {
            const time = clockTime(hour ?? 0, minute);
            return (
              <Key
                key={minute}
                label={hour === null ? time.slice(2) : time}
                chosen={hour !== null}
                disabled={hour === null}
                onPress={() => onPick(time)}
              />
            );
          })}
        </HStack>
      }
    >
      <HStack gap="xs" wrap>
        {HOURS.map(one => (
          <Key
            key={one}
            label={clockTime(one, 0).slice(0, 2)}
            chosen={one === hour}
            onPress={() => setHour(one)}
          />
        ))}
      </HStack>
    </Sheet>
  );
}

/** The hour, then the quarter: two taps. Any other minute is typed. */
export function pickTime(title: string): Promise<ClockTime | undefined> {
  return present<ClockTime>(close => <TimeSheet title={title} onPick={close} />);
}

const useStyles = themedStyles(theme => ({
  // Six to a row.
  key: {
    flexGrow: 1,
    flexBasis: "15%",
    minHeight: measure.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.track,
    backgroundColor: theme.raised,
  },
  chosen: { backgroundColor: theme.primary[0], borderColor: theme.primary[0] },
}));
