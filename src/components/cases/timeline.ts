import type { Case, CaseEventKind } from "@waymark/contract/cases";

import { formatStaffName } from "../../utils/names";
import { isPlanned } from "../meetings/meeting-text";

export type TimelineKind =
  | CaseEventKind
  | `meeting_${"held" | "planned"}`
  | `item_${"added" | "done"}`
  | `report_${"started" | "finalised"}`
  | `task_${"sent" | "done"}`
  | `alert_${"sent" | "acknowledged"}`;

interface TimelineEntry {
  kind: TimelineKind;
  at: string;
  detail: string;
  /** The route of the record that the entry is about. */
  href?: string;
}

/** Everything that happened in a case, newest first. */
export function buildTimeline(studentCase: Case): TimelineEntry[] {
  const { events, meetings, actionItems, reports, tasks, alerts } = studentCase;
  const entries: TimelineEntry[] = [];
  const addEntry = (kind: TimelineKind, at: string | null, detail: string, href?: string) => {
    if (at) entries.push({ kind, at, detail, href });
  };

  for (const { kind, at, actorName } of events) addEntry(kind, at, formatStaffName(actorName));
  for (const meeting of meetings) {
    const kind = isPlanned(meeting) ? "meeting_planned" : "meeting_held";
    addEntry(kind, meeting.at, meeting.topic, `/meetings/${meeting.id}`);
  }
  for (const { text, createdAt, doneAt } of actionItems) {
    addEntry("item_added", createdAt, text);
    addEntry("item_done", doneAt, text);
  }
  for (const { id, title, createdAt, finalisedAt } of reports) {
    addEntry("report_started", createdAt, title, `/reports/${id}`);
    addEntry("report_finalised", finalisedAt, title, `/reports/${id}`);
  }
  for (const { id, title, createdAt, doneAt } of tasks) {
    addEntry("task_sent", createdAt, title, `/sent/tasks/${id}`);
    addEntry("task_done", doneAt, title, `/sent/tasks/${id}`);
  }
  for (const { id, title, createdAt, recipients } of alerts) {
    addEntry("alert_sent", createdAt, title, `/sent/alerts/${id}`);
    for (const { acknowledgedAt, displayName } of recipients) {
      addEntry("alert_acknowledged", acknowledgedAt, displayName, `/sent/alerts/${id}`);
    }
  }
  return entries.sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}
