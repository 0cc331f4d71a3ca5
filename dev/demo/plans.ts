import { randomUUID } from "node:crypto";

import type { Intervention, ReviewOutcome } from "@waymark/contract/plans";

import { planReviews, supportPlans } from "../../server/src/db/schema/plans";
import { strategies } from "../../src/i18n/en/strategies";
import type { CastKey } from "./cast";
import type { DemoContext } from "./context";

/** Offsets are in days from today. */
interface DemoPlan {
  student: string;
  author: CastKey;
  goals: string;
  interventions: Intervention[];
  startOffset: number;
  reviewOffset: number;
  /** The outcome `met` ends the plan. */
  pastReview?: { offset: number; outcome: ReviewOutcome; note: string };
}

const pickStrategies = (...names: (keyof typeof strategies.texts)[]): Intervention[] =>
  names.map((name) => ({ text: strategies.texts[name], source: "manual" }));

const PLANS: DemoPlan[] = [
  {
    student: "student",
    author: "teacher",
    goals: "Attend nine in ten first lessons by the end of term.",
    interventions: [
      { text: "Two-minute morning check-in", source: "ai", edited: true },
      ...pickStrategies("ifThenPlan"),
    ],
    startOffset: -44,
    reviewOffset: 12,
    pastReview: {
      offset: -16,
      outcome: "improving",
      note: "Mornings are better since she started taking the earlier bus.",
    },
  },
  {
    student: "student",
    author: "secondTeacher",
    goals: "Reach the pass mark in the next two maths quizzes.",
    interventions: pickStrategies("workedExamples", "lowStakesQuiz"),
    startOffset: -10,
    reviewOffset: 18,
  },
  {
    student: "classmate",
    author: "counsellor",
    goals: "Come to school four days a week, and have one adult to turn to.",
    interventions: pickStrategies("namedMentor", "removeBarrier", "weeklyNote"),
    startOffset: -30,
    reviewOffset: -2,
  },
  {
    student: "class10B-student3",
    author: "teacher",
    goals: "Hand in every history assignment on time for four weeks.",
    interventions: [
      { text: "Split long assignments into three steps, each with its own date.", source: "ai" },
      ...pickStrategies("plannerRoutine"),
    ],
    startOffset: -33,
    reviewOffset: -5,
  },
  {
    student: "class10B-student8",
    author: "teacher",
    goals: "Take an active part in group work at least once a week.",
    interventions: pickStrategies("cooperativeLearning", "rehearseAsking"),
    startOffset: -28,
    reviewOffset: 0,
  },
  {
    student: "class10B-student12",
    author: "secondTeacher",
    goals: "Catch up on the algebra missed during illness.",
    interventions: pickStrategies("catchUpList", "smallGroup"),
    startOffset: -22,
    reviewOffset: -1,
  },
  {
    student: "class10B-student17",
    author: "teacher",
    goals: "Revise a little each week instead of the night before a test.",
    interventions: pickStrategies("spacedReview"),
    startOffset: -70,
    reviewOffset: -14,
    pastReview: {
      offset: -14,
      outcome: "met",
      note: "Keeps a revision calendar without reminders.",
    },
  },
];

export async function seedPlans({ ownerDb, getId, getDate }: DemoContext): Promise<void> {
  for (const { student, author, startOffset, reviewOffset, pastReview, ...content } of PLANS) {
    const planId = randomUUID();
    const studentColumns = { studentId: getId(student), schoolId: getId("riverside") };
    const hasEnded = pastReview?.outcome === "met";
    await ownerDb.insert(supportPlans).values({
      ...content,
      ...studentColumns,
      id: planId,
      authorId: getId(author),
      status: hasEnded ? "ended" : "active",
      startedOn: getDate(startOffset),
      reviewDate: getDate(reviewOffset),
    });
    if (!pastReview) continue;
    await ownerDb.insert(planReviews).values({
      ...studentColumns,
      planId,
      planVersion: 1,
      reviewedOn: getDate(pastReview.offset),
      outcome: pastReview.outcome,
      note: pastReview.note,
      nextReviewDate: hasEnded ? null : getDate(reviewOffset),
    });
  }
}
