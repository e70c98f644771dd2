import type { ReactElement } from "react";
import { FitPills } from "@/components/schedule/FitPills";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { View } from "@/components/ui/primitives";
import { RowContent } from "@/components/ui/RowContent";
import { Touchable } from "@/components/ui/Touchable";
import { useNamer } from "@/hooks/useNamer";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import type { Staff } from "@/lib/records/model";
import type { Fit } from "@/lib/schedule/workload";
import { corner, measure } from "@/theme";

interface Props {
  readonly person: Staff;
  readonly fit: Fit;
  readonly chosen: boolean;
  readonly onToggle: () => void;
}

export function PickerRow({ person, fit, chosen, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const standing = person.active ? t(`roles.${person.role}`) : t("staff.inactive");
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      haptic="selection"
      onPress={onToggle}
      style={styles.row}
    >
      <RowContent
        leading={<Avatar person={person} size={40} />}
        title={useNamer()(person)}
        detail={`${standing} · ${t("picker.weekHours", { hours: fit.hours })}`}
        sample={person.isSample}
        trailing={
          <View style={[styles.box, chosen && styles.ticked]}>
            {chosen && <Icon name="check" ink="onPrimary" />}
          </View>
        }
      >
        <FitPills fit={fit} />
      </RowContent>
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  row: { minHeight: measure.control, justifyContent: "center" },
  box: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.sm,
    borderWidth: 1.5,
    borderColor: theme.outline,
  },
  ticked: { backgroundColor: theme.primary[0], borderColor: theme.primary[0] },
}));
