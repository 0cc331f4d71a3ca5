import type { Student } from "@waymark/contract/students";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCases, useOpenCase } from "../../hooks/cases.hooks";
import { StudentResolver } from "../students/StudentResolver";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Footnote } from "../ui/Footnote";
import { ReadScreen } from "../ui/ReadScreen";

function OpenCasePrompt({ student: { id: studentId, displayName: name } }: { student: Student }) {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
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
          title={t(`cases.${mode}.question`, { name })}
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
  return (
    <StudentResolver title={t("cases.opening.title")}>
      {(student) => <OpenCasePrompt student={student} />}
    </StudentResolver>
  );
}
