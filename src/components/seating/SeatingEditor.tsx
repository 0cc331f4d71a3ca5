import type { RosterStudent, SeatingPlan } from "@waymark/contract/seating";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteSeatingPlan, useSaveSeatingPlan } from "../../hooks/seating.hooks";
import { useBaseVersion, useNewRecordId } from "../../hooks/useSchemaForm";
import { goBack } from "../../utils/navigation";
import { SentPayloadNote } from "../ai/SentPayloadNote";
import { buildDeleteAction } from "../form/delete-action";
import { FormScreen } from "../form/FormScreen";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { ArrangementError } from "./ArrangementError";
import { GridSheet } from "./GridSheet";
import { GridSummary } from "./GridSummary";
import { RepairButton } from "./RepairButton";
import { describeLayout, nameStudents } from "./seating-text";
import { SeatingBoard } from "./SeatingBoard";
import { SeatingToolbar } from "./SeatingToolbar";
import { useArrangement } from "./useArrangement";
import { useChartAction } from "./useChartAction";
import { useLayoutForm } from "./useLayoutForm";

interface Props {
  classId: string;
  className: string;
  roster: RosterStudent[];
  /** Omitted for a new layout. */
  plan?: SeatingPlan;
}

export function SeatingEditor({ classId, className, roster, plan }: Props) {
  const { t } = useTranslation();
  const students = useMemo(() => nameStudents(roster), [roster]);
  const { form, layout, changeLayout, replaceSeats, undoChange, canUndo } = useLayoutForm(
    plan,
    students,
  );
  const arrangement = useArrangement({ ...layout, classId }, replaceSeats);
  const chartAction = useChartAction(classId, layout);
  const [isGridSheetOpen, setIsGridSheetOpen] = useState(!plan);
  const save = useSaveSeatingPlan();
  const deletion = useDeleteSeatingPlan();
  const newId = useNewRecordId();
  const version = useBaseVersion(plan?.version, form.formState.isDirty, save);
  const editor = { layout, students, onChange: changeLayout };

  function openGridSheet(): void {
    arrangement.clearFailure();
    setIsGridSheetOpen(true);
  }

  function leaveEditor(): void {
    form.reset();
    goBack();
  }

  return (
    <FormScreen
      title={t("seating.title")}
      subtitle={describeLayout(className, students.length, layout)}
      action={chartAction}
      form={form}
      write={save}
      buildRequest={() => ({ ...layout, classId, id: plan?.id ?? newId, version })}
      submitLabel={t("seating.save")}
      successMessage={t("seating.saved")}
      version={version}
      draftKey={`seating:${plan?.id ?? classId}`}
    >
      <SeatingToolbar arrangement={arrangement} canUndo={canUndo} onUndo={undoChange} />
      <ArrangementError arrangement={arrangement} onChangeGrid={openGridSheet} />
      <SeatingBoard {...editor}>
        <RepairButton layout={layout} studentCount={students.length} arrangement={arrangement} />
        {arrangement.sentPayload && <SentPayloadNote payload={arrangement.sentPayload} />}
      </SeatingBoard>
      <GridSummary layout={layout} studentCount={students.length} onPress={openGridSheet} />
      <Footnote text={t("seating.visibility")} />
      {plan && (
        <Button
          variant="secondaryDanger"
          {...buildDeleteAction("seating", deletion, plan.id, leaveEditor)}
        />
      )}
      {isGridSheetOpen && <GridSheet {...editor} onClose={() => setIsGridSheetOpen(false)} />}
    </FormScreen>
  );
}
