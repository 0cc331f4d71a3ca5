import type { PlansSectionData } from "@waymark/contract/profile-sections/plans";
import type { Student } from "@waymark/contract/students";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { buildPlanPill, describePlanAuthor } from "../plans/plan-text";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props {
  student: Student;
  section: PlansSectionData;
}

export function PlansSection({ student, section }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const openNewPlan = () =>
    router.push({
      pathname: "/plans/new",
      params: {
        studentId: student.id,
        name: student.displayName,
        className: student.className ?? "",
      },
    });
  return (
    <>
      <SectionHeader
        title={t("plans.sectionTitle")}
        action={{ label: t("plans.newPlan"), onPress: openNewPlan }}
      />
      <RowGroup emptyText={t("plans.noStudentPlans")}>
        {section.items.map((plan) => {
          const status = buildPlanPill(plan);
          return (
            <Row
              key={plan.id}
              title={plan.goals}
              titleLineCount={2}
              subtitle={joinDetails(describePlanAuthor(plan, me.id), status.text)}
              leading={<IconTile icon="clipboard-outline" tone={status.tone} />}
              onPress={() => router.push(`/plans/${plan.id}`)}
            />
          );
        })}
      </RowGroup>
      <Footnote text={t("plans.visibility")} />
    </>
  );
}
