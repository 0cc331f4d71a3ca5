import type { Case } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CaseActionItemRow } from "../action-items/CaseActionItemRow";
import { SentToFamily } from "../sent/SentToFamily";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

export function CaseActionsTab({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  const isClosed = studentCase.status === "closed";
  const openItemForm = () => router.push(`/cases/${studentCase.id}/action-items/new`);
  return (
    <>
      <SectionHeader
        title={t("actionItems.title")}
        action={!isClosed && { label: t("common.add"), onPress: openItemForm }}
      />
      <RowGroup emptyText={t("actionItems.emptyTitle")}>
        {studentCase.actionItems.map((item) => (
          <CaseActionItemRow key={item.id} item={item} studentCase={studentCase} />
        ))}
      </RowGroup>
      <SentToFamily
        studentId={studentCase.studentId}
        name={studentCase.studentName}
        caseId={studentCase.id}
        tasks={studentCase.tasks}
        alerts={studentCase.alerts}
        isReadOnly={isClosed}
      />
    </>
  );
}
