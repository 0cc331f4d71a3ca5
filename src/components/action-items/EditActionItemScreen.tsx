import {
  type ActionItem,
  actionItemFieldsSchema,
  type Assignee,
} from "@waymark/contract/action-items";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteActionItem, useUpdateActionItem } from "../../hooks/action-items.hooks";
import { useCase } from "../../hooks/cases.hooks";
import { useBaseVersion, useSchemaForm } from "../../hooks/useSchemaForm";
import { goBack } from "../../utils/navigation";
import { buildDeleteAction } from "../form/delete-action";
import { FormScreen } from "../form/FormScreen";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { ActionItemFormFields } from "./ActionItemFormFields";

interface FormProps {
  item: ActionItem;
  assignees: Assignee[];
}

function EditActionItemForm({ item, assignees }: FormProps) {
  const { t } = useTranslation();
  const { id, text, assigneeId, dueDate } = item;
  const form = useSchemaForm(actionItemFieldsSchema, { text, assigneeId, dueDate });
  const write = useUpdateActionItem();
  const deletion = useDeleteActionItem();
  const version = useBaseVersion(item.version, form.formState.isDirty, write);

  function leaveForm(): void {
    form.reset();
    goBack();
  }

  return (
    <FormScreen
      title={t("actionItems.edit")}
      subtitle={item.studentName}
      action={buildDeleteAction("actionItems", deletion, id, leaveForm)}
      form={form}
      write={write}
      buildRequest={(fields) => ({ params: { id }, body: { ...fields, version } })}
      submitLabel={t("common.save")}
      successMessage={t("actionItems.saved")}
    >
      <ActionItemFormFields control={form.control} assignees={assignees} />
    </FormScreen>
  );
}

export function EditActionItemScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; itemId: string }>();
  const read = useCase(params.id);
  const item = read.data?.actionItems.find(({ id }) => id === params.itemId);
  if (read.data && item) return <EditActionItemForm item={item} assignees={read.data.assignees} />;
  return (
    <ReadScreen title={t("actionItems.edit")} read={read}>
      {() => <Notice tone="warning" title={t("actionItems.deleted")} />}
    </ReadScreen>
  );
}
