import { type GroupSummary, type Overview, SURVEY_PERIOD_DAYS } from "@waymark/contract/overview";
import { SEL_COMPETENCIES } from "@waymark/contract/results";
import type { RiskBand } from "@waymark/contract/risk";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

import type { Actor } from "../../db/scope";
import { type ClassTotals, listClassTotals } from "./overview.queries";

const PAST_MONTH_COUNT = 5;

const formatIsoDate = (date: Date) => formatISO(date, { representation: "date" });

/** The last day of each past month, oldest first, and then `today`. */
function listHistoryDates(today: string): string[] {
  const monthEnds = Array.from({ length: PAST_MONTH_COUNT }, (_, index) =>
    formatIsoDate(endOfMonth(subMonths(parseISO(today), PAST_MONTH_COUNT - index))),
  );
  return [...monthEnds, today];
}

function summariseClasses(classes: ClassTotals[], dates: string[]): GroupSummary {
  const sumOf = (getValue: (totals: ClassTotals) => number | null | undefined) =>
    classes.reduce((sum, totals) => sum + (getValue(totals) ?? 0), 0);
  const countBand = (band: RiskBand, dateIndex: number) =>
    sumOf((totals) => totals.bandHistory[dateIndex]?.[band]);

  const selAverages: GroupSummary["selAverages"] = {};
  for (const name of SEL_COMPETENCIES) {
    const scoreCount = sumOf((totals) => totals.selTotals[name].count);
    if (scoreCount > 0)
      selAverages[name] = sumOf((totals) => totals.selTotals[name].sum) / scoreCount;
  }

  return {
    studentCount: sumOf((totals) => totals.studentCount),
    bandHistory: dates.map((_, dateIndex) => ({
      low: countBand("low", dateIndex),
      medium: countBand("medium", dateIndex),
      high: countBand("high", dateIndex),
    })),
    selAverages,
    surveyCount: sumOf((totals) => totals.surveyCount),
    answeredSurveyCount: sumOf((totals) => totals.answeredSurveyCount),
    openCaseCount: sumOf((totals) => totals.openCaseCount),
  };
}

export async function getOverview(actor: Actor): Promise<Overview> {
  const dates = listHistoryDates(actor.today);
  const surveysFrom = formatIsoDate(subDays(parseISO(actor.today), SURVEY_PERIOD_DAYS));
  const allClasses = await listClassTotals(actor, dates, surveysFrom);

  const gradeLevels = [...new Set(allClasses.map((totals) => totals.gradeLevel))];
  const grades = gradeLevels.map((gradeLevel) => {
    const classes = allClasses.filter((totals) => totals.gradeLevel === gradeLevel);
    return {
      gradeLevel,
      ...summariseClasses(classes, dates),
      classes: classes.map((totals) => ({
        classId: totals.classId,
        className: totals.className,
        ...summariseClasses([totals], dates),
      })),
    };
  });
  return { dates, school: summariseClasses(allClasses, dates), grades };
}
