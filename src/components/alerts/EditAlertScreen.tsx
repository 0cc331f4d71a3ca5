import { addressedAlertSchema, type Alert } from "@waymark/contract/alerts";
import { useTranslation } from "react-i18next";

import { useAlert, useUpdateAlert } from "../../hooks/alerts.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { EditFormScreen } from "../sent/EditFormScreen";
import { Footnote } from "../ui/Footnote";
import { ReadScreen } from "../ui/ReadScreen";
import { AlertFields } from "./AlertFields";

function EditAlertForm({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { kind, title, text } = alert;
  const form = useSchemaForm(addressedAlertSchema, { kind, title, text });
  return (
    <EditFormScreen kind="alert" record={alert} form={form} write={useUpdateAlert()}>
      <Footnote icon="information-circle-outline" text={t("alerts.editHint")} />
      <AlertFields control={form.control} />
    </EditFormScreen>
  );
}

export function EditAlertScreen() {
  const { t } = useTranslation();
  const read = useAlert(useRouteId());
  if (!read.data) return <ReadScreen title={t("family.kinds.alert.edit")} read={read} />;
  return <EditAlertForm alert={read.data} />;
}
