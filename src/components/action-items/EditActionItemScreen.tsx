import {
  type ActionItem,
  actionItemFieldsSchema,
  type Assignee,
} from "@waymark/contract/action-items";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteActionItem, useUpdateActionItem } from "../../hooks/action-items.hooks";
import { useCase } from "../../hooks/cases.hooks";
import { useBaseVersion, useSchemaForm } from "../../hooks/useSchemaForm";
import { goBack } from "../../utils/navigation";
import { buildDeleteAction } from "../cases/delete-action";
import { FormScreen } from "../form/FormScreen";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { ActionItemFormFields } from "./ActionItemFormFields";

interface FormProps {
  item: ActionItem;
  assignees: Assignee[];
  onDeleted: () => void;
}

function EditActionItemForm({ item, assignees, onDeleted }: FormProps) {
  const { t } = useTranslation();
  const { id, text, assigneeId, dueDate } = item;
  const form = useSchemaForm(actionItemFieldsSchema, { text, assigneeId, dueDate });
  const write = useUpdateActionItem();
  const deletion = useDeleteActionItem();
  const version = useBaseVersion(item.version, form.formState.isDirty, write);

  return (
    <FormScreen
      title={t("actionItems.edit")}
      subtitle={item.studentName}
      action={buildDeleteAction("actionItems", deletion, id, onDeleted)}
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
  const [isDeleted, setIsDeleted] = useState(false);

  // Going back after the form has unmounted skips its question about unsaved changes.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  if (read.data && item && !isDeleted) {
    return (
      <EditActionItemForm
        item={item}
        assignees={read.data.assignees}
        onDeleted={() => setIsDeleted(true)}
      />
    );
  }
  return (
    <ReadScreen title={t("actionItems.edit")} read={read}>
      {() => <Notice tone="warning" title={t("actionItems.deleted")} />}
    </ReadScreen>
  );
}
