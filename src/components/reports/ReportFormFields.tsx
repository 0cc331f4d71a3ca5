import type { Report } from "@waymark/contract/reports";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";

type ReportFields = Pick<Report, "title" | "body">;

export function ReportFormFields({
  control,
}: {
  control: Control<ReportFields, unknown, ReportFields>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="title" label={t("reports.titleField")} />
      <TextField
        control={control}
        name="body"
        label={t("reports.bodyField")}
        multiline
        style={styles.body}
      />
      <Footnote text={t("reports.draftVisibility")} />
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
