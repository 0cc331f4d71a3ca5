import type { SupportArea } from "@waymark/contract/support-areas";

/** Each name is a translation key under `strategies.texts`. */
export const STRATEGIES_BY_AREA = {
  attendance: ["weeklyNote", "dailyCheckIn", "namedMentor", "removeBarrier"],
  grades: ["smallGroup", "spacedReview", "workedExamples", "lowStakesQuiz", "catchUpList"],
  self_awareness: ["predictAndCompare", "strengthsLog", "nameFeeling"],
  self_management: ["ifThenPlan", "plannerRoutine", "resetSignal"],
  social_awareness: ["otherViewpoint", "restateFirst", "helpingRole"],
  relationship_skills: ["cooperativeLearning", "rehearseAsking", "repairConversation"],
  responsible_decision_making: ["weighOptions", "guidedChoice", "reviewDecision"],
} as const satisfies Record<SupportArea, readonly string[]>;
