import type { BatchKind, SentRecord } from "@waymark/contract/batches";
import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBaseVersion } from "../../hooks/useSchemaForm";
import type { Write } from "../../hooks/useWrite";
import { FormScreen } from "../form/FormScreen";
import { Notice } from "../ui/Notice";

interface EditRequest<Content> {
  params: { id: string };
  body: Content & { version: number | undefined; isBatchEdit: boolean };
}

interface Props<Content extends FieldValues> {
  kind: BatchKind;
  record: SentRecord;
  form: UseFormReturn<Content, unknown, Content>;
  write: Write<EditRequest<NoInfer<Content>>, unknown>;
  children: ReactNode;
}

/** Edits a task, alert or survey. One that was sent to a class is edited for the whole class. */
export function EditFormScreen<Content extends FieldValues>({
  kind,
  record,
  form,
  write,
  children,
}: Props<Content>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const version = useBaseVersion(record.version, isDirty, write);
  const isBatchEdit = record.batchId !== null;
  return (
    <FormScreen
      title={t(`family.kinds.${kind}.edit`)}
      subtitle={isBatchEdit ? t("family.batches.wholeClass") : record.studentName}
      form={form}
      write={write}
      buildRequest={(content) => ({
        params: { id: record.id },
        body: { ...content, version, isBatchEdit },
      })}
      submitLabel={t("common.save")}
      successMessage={t("family.changesSaved")}
      version={version}
      draftKey={`${kind}:${record.id}`}
    >
      {isBatchEdit && (
        <Notice tone="primary" icon="people" title={t("family.batches.editNotice")} />
      )}
      {children}
    </FormScreen>
  );
}
