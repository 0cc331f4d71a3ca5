import type { Role } from "@waymark/contract/common";
import { requestFormSchema } from "@waymark/contract/requests";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useCreateRequest } from "../../hooks/requests.hooks";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";

const EMPTY_VALUES = { reason: "", alreadyTried: "" };

interface Props {
  senderRole: Exclude<Role, "counsellor">;
  studentId: string;
  studentName?: string;
}

export function RequestForm({ senderRole, studentId, studentName }: Props) {
  const { t } = useTranslation();
  const { urgentHelp } = useMe().school;
  const id = useNewRecordId();
  const form = useSchemaForm(requestFormSchema, EMPTY_VALUES);
  // A parent stays with the same child, so that a further request needs no student picker.
  const listParams = senderRole === "parent" ? { studentId, name: studentName } : {};
  return (
    <FormScreen
      title={t(`requests.forms.${senderRole}.title`)}
      subtitle={studentName}
      form={form}
      write={useCreateRequest()}
      buildRequest={(values) => ({ body: { ...values, id, studentId } })}
      draftKey={`request:${studentId}`}
      submitLabel={t("requests.send")}
      successMessage={t("requests.sent")}
      onSaved={() => router.dismissTo({ pathname: "/requests", params: listParams })}
    >
      <Notice
        tone="warning"
        title={t("requests.notForEmergencies")}
        text={urgentHelp || t(`requests.forms.${senderRole}.defaultUrgentHelp`)}
      />
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t(`requests.forms.${senderRole}.reason`)}
        hint={t(`requests.forms.${senderRole}.reasonHint`)}
      />
      <TextField
        multiline
        control={form.control}
        name="alreadyTried"
        label={t(`requests.forms.${senderRole}.alreadyTried`)}
      />
      <Footnote text={t(`requests.visibility.${senderRole}`)} />
    </FormScreen>
  );
}
