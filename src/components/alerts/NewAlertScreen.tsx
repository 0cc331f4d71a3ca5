import { addressedAlertSchema } from "@waymark/contract/alerts";
import type { LinkedParent } from "@waymark/contract/parents";
import { useTranslation } from "react-i18next";

import { useSendAlert } from "../../hooks/alerts.hooks";
import { useLinkedParents } from "../../hooks/family.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { CheckboxListField } from "../form/CheckboxListField";
import { type AudienceProps, AudienceResolver } from "../sent/AudienceResolver";
import { SendFormScreen } from "../sent/SendFormScreen";
import { EmptyState } from "../ui/EmptyState";
import { ReadScreen } from "../ui/ReadScreen";
import { AlertFields } from "./AlertFields";

/** A class has no `parents` to pick from: its alert goes to every linked parent. */
function NewAlertForm({ parents, ...props }: AudienceProps & { parents?: LinkedParent[] }) {
  const { t } = useTranslation();
  const form = useSchemaForm(addressedAlertSchema, {
    kind: "recommendation",
    title: "",
    text: "",
    recipientIds: parents?.map((parent) => parent.parentId),
  });
  return (
    <SendFormScreen {...props} kind="alert" form={form} write={useSendAlert(props.audience)}>
      {parents && (
        <CheckboxListField
          control={form.control}
          name="recipientIds"
          label={t("alerts.fields.recipients")}
          options={parents.map((parent) => ({ value: parent.parentId, label: parent.displayName }))}
        />
      )}
      <AlertFields control={form.control} />
    </SendFormScreen>
  );
}

function StudentAlertForm({ studentId, ...props }: AudienceProps & { studentId: string }) {
  const { t } = useTranslation();
  const read = useLinkedParents(studentId);
  if (read.data?.items.length) return <NewAlertForm {...props} parents={read.data.items} />;
  return (
    <ReadScreen title={t("family.kinds.alert.send")} subtitle={props.name} read={read}>
      {() => (
        <EmptyState
          icon="people-outline"
          title={t("alerts.noParentsTitle")}
          text={t("alerts.noParentsText")}
        />
      )}
    </ReadScreen>
  );
}

export function NewAlertScreen() {
  return (
    <AudienceResolver kind="alert">
      {(props) =>
        "classId" in props.audience ? (
          <NewAlertForm {...props} />
        ) : (
          <StudentAlertForm {...props} studentId={props.audience.studentId} />
        )
      }
    </AudienceResolver>
  );
}
