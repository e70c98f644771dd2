import { type ReactElement, useEffect, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Field } from "@/components/ui/Field";
import { FormInput } from "@/components/ui/FormInput";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useLeaveGuard } from "@/components/ui/useLeaveGuard";
import { newId } from "@/device/ids";
import { type PickedPhoto, choosePicture } from "@/device/photoPicker";
import { goToTab } from "@/hooks/navigation";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTranslation } from "@/hooks/useTranslation";
import { ROLES, type Staff } from "@/lib/records/model";
import type { StaffDraft } from "@/lib/staff/rules";
import { keepingForm, takeRecoveredForm } from "@/store/interruptedForm";
import { PhotoWell } from "./PhotoWell";
import { askToDelete, deletePerson, savePerson } from "./staffActions";

const NEW_PERSON: StaffDraft = { name: "", phone: "", role: "General", active: true };

function fieldsOf({
  name,
  phone,
  role,
  active,
  photoFile,
}: StaffDraft): Omit<StaffDraft, "photoFile"> & { photoFile: string | null } {
  return { name, phone, role, active, photoFile: photoFile ?? null };
}

const newPhotoName = (): string => `${newId()}.jpg`;

export function StaffForm({ person }: { readonly person?: Staff }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schemas => schemas.staffForm, fieldsOf(person ?? NEW_PERSON));
  const { control, reset } = form;
  const [recovered] = useState(takeRecoveredForm);
  const [picked, setPicked] = useState(recovered?.photo ?? null);
  const photoFile = useWatch({ control, name: "photoFile" });
  const leave = useLeaveGuard(form.formState.isDirty);

  useEffect(() => {
    if (!recovered) return;
    const { draft, photo } = recovered;
    reset(fieldsOf(photo ? { ...draft, photoFile: newPhotoName() } : draft), {
      keepDefaultValues: true,
    });
  }, [recovered, reset]);

  function changePhoto(photo: PickedPhoto | null): void {
    setPicked(photo);
    form.setValue("photoFile", photo && newPhotoName(), { shouldDirty: true });
  }

  const save = form.handleSubmit(async values => {
    if (await savePerson({ ...values, id: person?.id }, picked)) leave(() => goToTab("/staff"));
  });

  const saveAndAdd = form.handleSubmit(async values => {
    if (!(await savePerson(values, picked))) return;
    // A crew is usually entered role by role.
    reset(fieldsOf({ ...NEW_PERSON, role: values.role }), { keepFieldsRef: true });
    setPicked(null);
    form.setFocus("name");
  });

  async function remove(target: Staff): Promise<void> {
    const answer = await askToDelete(target);
    if (answer === "delete" && (await deletePerson(target))) leave(() => goToTab("/staff"));
    if (answer !== "inactive") return;
    // Through the form, so that whatever else was typed is saved too.
    form.setValue("active", false, { shouldDirty: true });
    await save();
  }

  return (
    <Screen
      modal
      back="/staff"
      title={t(person ? "staff.editTitle" : "staff.add")}
      footer={
        <>
          {!person && (
            <Button kind="secondary" label={t("staff.saveAndAdd")} onPress={saveAndAdd} />
          )}
          <Button label={t("common.save")} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        {person?.isSample && <Notice text={t("common.editingSample")} />}
        <PhotoWell
          file={photoFile}
          picked={picked}
          pick={source =>
            keepingForm(
              { ...form.getValues(), id: person?.id, photoFile: picked ? null : photoFile },
              () => choosePicture(source)
            )
          }
          onChange={changePhoto}
        />
        <FormInput
          control={control}
          name="name"
          label={t("staff.name")}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <FormInput
          control={control}
          name="phone"
          label={t("staff.phone")}
          placeholder={t("staff.optional")}
          inputMode="tel"
        />
        <Field label={t("common.role")}>
          <Controller
            control={control}
            name="role"
            render={({ field }) => (
              <ChipGroup
                wrap
                label={t("common.role")}
                options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              title={t("staff.active")}
              detail={t("staff.activeHint")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {person && (
          <Button
            kind="danger"
            icon="trash-2"
            label={t("common.delete")}
            onPress={() => remove(person)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
