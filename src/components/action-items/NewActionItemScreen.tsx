import { actionItemFieldsSchema } from "@waymark/contract/action-items";
import type { Case } from "@waymark/contract/cases";
import { useTranslation } from "react-i18next";

import { useCreateActionItem } from "../../hooks/action-items.hooks";
import { useCase } from "../../hooks/cases.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { ActionItemFormFields } from "./ActionItemFormFields";

function NewActionItemForm({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const assigneeId = useMe().id;
  const form = useSchemaForm(actionItemFieldsSchema, { text: "", assigneeId, dueDate: null });
  return (
    <FormScreen
      title={t("actionItems.new")}
      subtitle={studentCase.studentName}
      form={form}
      write={useCreateActionItem()}
      buildRequest={(fields) => ({ params: { id: studentCase.id }, body: { ...fields, id } })}
      submitLabel={t("common.save")}
      successMessage={t("actionItems.saved")}
    >
      <ActionItemFormFields control={form.control} assignees={studentCase.assignees} />
    </FormScreen>
  );
}

export function NewActionItemScreen() {
  const { t } = useTranslation();
  const read = useCase(useRouteId());
  if (!read.data) return <ReadScreen title={t("actionItems.new")} read={read} />;
  return <NewActionItemForm studentCase={read.data} />;
}
