export const CASE_STATUSES = ["open", "monitoring", "closed"] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const CASE_EVENT_KINDS = [
  "opened",
  "monitoring_started",
  "monitoring_stopped",
  "closed",
  "reopened",
  "taken_over",
  "report_shared",
  "report_withdrawn",
] as const;
export type CaseEventKind = (typeof CASE_EVENT_KINDS)[number];
