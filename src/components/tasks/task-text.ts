import type { Task } from "@waymark/contract/tasks";

import { i18n } from "../../i18n/i18n";
import { formatRelativeDay } from "../../utils/format";
import type { PillProps } from "../ui/Pill";

const NOTE_PREVIEW_LENGTH = 80;

export function describeTaskTiming({ doneAt, dueDate }: Task): string | null {
  if (doneAt) return i18n.t("tasks.doneOn", { day: formatRelativeDay(doneAt) });
  return dueDate && i18n.t("tasks.due", { day: formatRelativeDay(dueDate) });
}

/** A recommendation is optional, so it is never overdue. */
export function buildTaskPill({ status, kind, dueDate }: Task, today: string): PillProps | null {
  if (status === "done") return { text: i18n.t("tasks.statuses.done"), tone: "success" };
  const isOverdue = kind === "task" && dueDate !== null && dueDate < today;
  return isOverdue ? { text: i18n.t("tasks.overdue"), tone: "warning" } : null;
}

export function abbreviateNote(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, " "));
  const preview = characters.slice(0, NOTE_PREVIEW_LENGTH).join("");
  return characters.length > NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}
