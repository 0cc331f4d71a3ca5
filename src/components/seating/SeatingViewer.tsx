import type { SeatingPlan } from "@waymark/contract/seating";
import { useTranslation } from "react-i18next";

import type { Read } from "../../hooks/useRead";
import { formatStaffName } from "../../utils/names";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { ReadScreen } from "../ui/ReadScreen";
import { SectionHeader } from "../ui/SectionHeader";
import { DeskGrid } from "./DeskGrid";
import { listUnseatedStudents } from "./layout-edits";
import { RuleList } from "./RuleList";
import { describeLayout, nameStudents } from "./seating-text";
import { useChartAction } from "./useChartAction";

/** A colleague's layout. */
export function SeatingViewer({ plan, read }: { plan: SeatingPlan; read: Read<SeatingPlan> }) {
  const { t } = useTranslation();
  const chartAction = useChartAction(plan.classId, plan);
  const students = nameStudents(plan.students);
  const unseatedNames = listUnseatedStudents(plan, students).map((student) => student.displayName);
  return (
    <ReadScreen
      title={t("seating.title")}
      subtitle={describeLayout(plan.className, students.length, plan)}
      action={chartAction}
      read={read}
    >
      {() => (
        <>
          <Footnote
            icon="lock-closed-outline"
            text={t("seating.readOnlyText", { name: formatStaffName(plan.authorName) })}
          />
          <DeskGrid layout={plan} students={students} />
          {unseatedNames.length > 0 && (
            <>
              <SectionHeader title={t("seating.tray")} />
              <Card>
                <AppText>{unseatedNames.join(", ")}</AppText>
              </Card>
            </>
          )}
          {plan.rules.length > 0 && (
            <>
              <SectionHeader title={t("seating.rules.title")} />
              <RuleList layout={plan} students={students} />
            </>
          )}
          <Footnote text={t("seating.visibility")} />
        </>
      )}
    </ReadScreen>
  );
}
