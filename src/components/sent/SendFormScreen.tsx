import type { BatchKind } from "@waymark/contract/batches";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Write } from "../../hooks/useWrite";
import { joinDetails } from "../../utils/format";
import { goBack } from "../../utils/navigation";
import { FormScreen } from "../form/FormScreen";
import type { AudienceProps } from "./AudienceResolver";

interface Props<Content extends FieldValues> extends AudienceProps {
  kind: BatchKind;
  form: UseFormReturn<Content, unknown, Content>;
  write: Write<Content, { id: string }>;
  children: ReactNode;
}

/** The form for a new task, alert or survey. A send to a class asks first and then shows its batch. */
export function SendFormScreen<Content extends FieldValues>({
  kind,
  audience,
  name,
  ...formProps
}: Props<Content>) {
  const { t } = useTranslation();
  const isForClass = "classId" in audience;
  const sendLabel = t(`family.kinds.${kind}.send`);
  const classConfirmation = {
    title: t("family.batches.confirmTitle", { name }),
    message: t(`family.batches.confirmTexts.${kind}`),
    confirmLabel: sendLabel,
  };
  return (
    <FormScreen
      {...formProps}
      title={sendLabel}
      subtitle={joinDetails(name, isForClass && t("family.batches.wholeClass"))}
      buildRequest={(content) => content}
      submitLabel={sendLabel}
      successMessage={t(`family.kinds.${kind}.sent`)}
      confirmation={isForClass ? classConfirmation : undefined}
      draftKey={`new-${kind}:${isForClass ? audience.classId : audience.studentId}`}
      onSaved={({ id }) => (isForClass ? router.replace(`/sent/batches/${id}`) : goBack())}
    />
  );
}
