import { present } from "@/store/overlays";
import type { Tone } from "@/theme";
import { ActionRow } from "./ActionRow";
import type { Glyph } from "./Icon";
import { Sheet } from "./Sheet";
import { VStack } from "./Stack";

export interface MenuItem {
  readonly icon: Glyph;
  readonly title: string;
  readonly detail?: string;
  readonly tone?: Tone;
  readonly onPress: () => unknown;
}

/** A sheet of actions. An item that does not apply is passed as false or null. */
export async function showMenu(
  heading: { readonly title: string; readonly subtitle?: string },
  items: readonly (MenuItem | false | null)[]
): Promise<void> {
  const chosen = await present<MenuItem>(close => (
    <Sheet {...heading}>
      <VStack gap="xs">
        {items.map(
          (item, place) =>
            item && <ActionRow key={place} {...item} trailing={null} onPress={() => close(item)} />
        )}
      </VStack>
    </Sheet>
  ));
  await chosen?.onPress();
}
