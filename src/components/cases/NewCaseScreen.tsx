import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCases, useOpenCase } from "../../hooks/cases.hooks";
import { StudentPicker } from "../students/StudentPicker";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Footnote } from "../ui/Footnote";
import { ReadScreen } from "../ui/ReadScreen";

interface PromptProps {
  studentId: string;
  name?: string;
  requestId?: string;
}

function OpenCasePrompt({ studentId, name, requestId }: PromptProps) {
  const { t } = useTranslation();
  const read = useCases();
  const write = useOpenCase();
  const activeCase = read.data?.items.find(
    (studentCase) => studentCase.studentId === studentId && studentCase.status !== "closed",
  );
  if (activeCase && !requestId) return <Redirect href={`/cases/${activeCase.id}`} />;

  // For a student with an active case, the same call links the request to that case.
  const mode = activeCase ? "linking" : "opening";
  const openCase = () =>
    write.sendRequest(
      { body: { studentId, requestId } },
      {
        successMessage: t(`cases.${mode}.done`),
        onSuccess: ({ id }) => router.replace(`/cases/${id}`),
      },
    );

  return (
    <ReadScreen
      title={t("cases.opening.title")}
      subtitle={name}
      footer={
        read.data && <Button label={t(`cases.${mode}.action`)} write={write} onPress={openCase} />
      }
      read={read}
    >
      {() => (
        <EmptyState
          icon="folder-open-outline"
          tone="primary"
          title={t(`cases.${mode}.question`, { name: name ?? t("common.roles.student") })}
          text={t(`cases.${mode}.text`)}
        >
          <Footnote text={t("cases.visibility")} />
        </EmptyState>
      )}
    </ReadScreen>
  );
}

export function NewCaseScreen() {
  const { t } = useTranslation();
  const { studentId, ...params } = useLocalSearchParams<Partial<PromptProps>>();
  if (studentId) return <OpenCasePrompt {...params} studentId={studentId} />;
  return (
    <StudentPicker
      title={t("cases.opening.title")}
      onPick={(student) => router.setParams({ studentId: student.id, name: student.displayName })}
    />
  );
}
