import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useFormSave } from "@/components/operations/useFormSave";
import { Button } from "@/components/ui/Button";
import { FormChips } from "@/components/ui/FormChips";
import { FormInput } from "@/components/ui/FormInput";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTranslation } from "@/hooks/useTranslation";
import { saveAnnouncement } from "@/lib/operations/announcements";
import { type Announcement, ANNOUNCEMENT_TYPES } from "@/lib/records/model";

const pageOf = (id: string): Href => `/announcement/${id}`;

export function AnnouncementForm({ saved }: { readonly saved?: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(schemas => schemas.announcementForm, {
    title: saved?.title ?? "",
    body: saved?.body ?? "",
    type: saved?.type ?? "General",
  });
  const { isDirty } = useFormState({ control });
  const save = useFormSave(isDirty, { savedId: saved?.id, rule: saveAnnouncement, pageOf });
  return (
    <Screen
      modal
      title={t(saved ? "announcements.edit" : "announcements.add")}
      back={saved ? pageOf(saved.id) : "/announcements"}
      footer={<Button label={t("common.save")} onPress={handleSubmit(save)} />}
    >
      <ScrollBody>
        {saved?.isSample && <Notice text={t("common.editingSample")} />}
        <FormInput control={control} name="title" label={t("announcements.headline")} />
        <FormChips
          control={control}
          name="type"
          label={t("announcements.type")}
          options={ANNOUNCEMENT_TYPES.map(value => ({
            value,
            label: t(`announcements.types.${value}`),
          }))}
        />
        <FormInput
          control={control}
          name="body"
          label={t("announcements.body")}
          multiline
          style={styles.body}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
