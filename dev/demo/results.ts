import { INTEREST_AREAS, PERSONALITY_TRAITS, SEL_COMPETENCIES } from "@waymark/contract/results";

import type { Random } from "./random";

const SNAPSHOT_COUNT = 8;
const SNAPSHOT_INTERVAL_DAYS = 14;

interface History {
  attendance: number[];
  grades: number[];
  personality: number[];
  earlierSel: number[];
  latestSel: number[];
  interests?: number[];
}

/** The cast's figures are fixed, so that docs and browser tests can name them. */
const CAST_HISTORIES: Record<string, Partial<History>> = {
  student: {
    attendance: [90, 87, 82, 74, 70, 72, 76, 78],
    grades: [60, 57, 51, 42, 37, 40, 39, 44],
    personality: [82, 54, 31, 74, 58],
    earlierSel: [55, 44, 58, 41, 47],
    latestSel: [61, 38, 62, 47, 47],
    interests: undefined,
  },
  classmate: {
    attendance: [78, 75, 70, 66, 62, 58, 55, 50],
    grades: [42, 40, 35, 31, 27, 24, 20, 16],
    latestSel: [30, 18, 35, 32, 25],
  },
  otherStudent: {
    attendance: [92, 90, 88, 85, 82, 79, 76, 64],
    grades: [74, 72, 73, 68, 66, 61, 58, 43],
    interests: [22, 48, 91, 63, 35, 18],
  },
};

function generateHistory(studentId: string, random: Random): History {
  const isStruggling = random.drawBoolean(0.1);
  const drawSeries = (start: number, slope: number, noise: number) =>
    Array.from({ length: SNAPSHOT_COUNT }, (_, index) =>
      random.drawScore(start + slope * index, noise),
    );
  const selLevel = random.drawNormal(isStruggling ? 50 : 67, 9);
  const earlierSel = SEL_COMPETENCIES.map(() => random.drawScore(selLevel, 9));
  return {
    attendance: isStruggling
      ? drawSeries(random.drawNormal(90, 5), -1.2, 1.5)
      : drawSeries(random.drawNormal(96, 2.5), 0, 1),
    grades: isStruggling
      ? drawSeries(random.drawNormal(58, 9), -1.5, 3)
      : drawSeries(random.drawNormal(74, 10), 0.2, 2.5),
    personality: [71, 59, 59, 66, 52].map((mean) => random.drawScore(mean, 18)),
    earlierSel,
    latestSel: earlierSel.map((score) => random.drawScore(score + 2, 5)),
    interests: random.drawBoolean(0.5)
      ? INTEREST_AREAS.map(() => random.drawScore(50, 22))
      : undefined,
    ...CAST_HISTORIES[studentId],
  };
}

function writeDevelopmentReport({ attendance, grades }: History): string {
  const needsSupport = (attendance.at(-1) ?? 0) < 90 || (grades.at(-1) ?? 0) < 50;
  return [
    `Attendance began the term at ${attendance[0]}% and stood at ${attendance[5]}% when this report was written. Over the same weeks the grade average went from ${grades[0]} to ${grades[5]}.`,
    "Teachers describe careful work in small groups and a willingness to try again after feedback.",
    needsSupport
      ? "For next term we suggest one small, steady goal, and a short weekly check-in with a teacher to see how it is going."
      : "For next term we suggest keeping the same routines and choosing one subject in which to try something harder.",
  ].join("\n\n");
}

const PERSONALITY_REPORT =
  "This analysis describes five broad traits. None of them is good or bad, and they shift during the school years.\n\nUse it to notice which ways of studying feel natural, and which take more effort.";

const zipScores = (names: readonly string[], scores: number[]) =>
  Object.fromEntries(names.map((name, index) => [name, scores[index]]));

/** Months of results as import records. `getDate` takes a number of days from today. */
export function generateResults(
  studentIds: string[],
  getDate: (dayOffset: number) => string,
  random: Random,
) {
  const students = studentIds.map((id) => ({ id, history: generateHistory(id, random) }));
  const buildTest = (
    id: string,
    dayOffset: number,
    names: readonly string[],
    scores: number[],
  ) => ({
    student_id: id,
    taken_at: getDate(dayOffset),
    ...zipScores(names, scores),
  });
  return {
    personality: students.map(({ id, history }) =>
      buildTest(id, -88, PERSONALITY_TRAITS, history.personality),
    ),
    sel: students.flatMap(({ id, history }) => [
      buildTest(id, -110, SEL_COMPETENCIES, history.earlierSel),
      buildTest(id, -25, SEL_COMPETENCIES, history.latestSel),
    ]),
    interests: students.flatMap(({ id, history }) =>
      history.interests ? [buildTest(id, -60, INTEREST_AREAS, history.interests)] : [],
    ),
    academics: students.flatMap(({ id, history }) =>
      history.attendance.map((attendance, index) => ({
        student_id: id,
        date: getDate(-3 - (SNAPSHOT_COUNT - 1 - index) * SNAPSHOT_INTERVAL_DAYS),
        attendance,
        grade_avg: history.grades[index],
      })),
    ),
    reports: students.flatMap(({ id, history }) => [
      {
        report_id: `${id}-personality`,
        student_id: id,
        title: "Personality analysis",
        body: PERSONALITY_REPORT,
        created_at: getDate(-86),
      },
      {
        report_id: `${id}-term`,
        student_id: id,
        title: "Term development report",
        body: writeDevelopmentReport(history),
        created_at: getDate(-21),
      },
    ]),
  };
}
