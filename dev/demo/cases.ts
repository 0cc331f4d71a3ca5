import { randomUUID } from "node:crypto";

import type { CaseEventKind, CaseStatus } from "@waymark/contract/cases";
import { eq } from "drizzle-orm";

import { actionItems, caseEvents, cases, meetings } from "../../server/src/db/schema/cases";
import { reports } from "../../server/src/db/schema/reports";
import { CASE_STORIES, type CaseStory, DROP_IN_STORIES, type MeetingStory } from "./case-stories";
import type { DemoContext } from "./context";

function buildMeetingFields({ getTime }: DemoContext, story: MeetingStory) {
  const { day, time = [11, 0], attendees = ["student"], ...fields } = story;
  return { ...fields, attendees, at: getTime(day, ...time) };
}

/** Follows the real lifecycle, because the database refuses records in a closed case. */
async function seedCase(context: DemoContext, story: CaseStory): Promise<void> {
  const { ownerDb, getId, getTime, getDate } = context;
  const caseId = randomUUID();
  const ownerId = getId(story.owner);
  const openedAt = getTime(story.openedDay);
  const studentColumns = { studentId: getId(story.student), schoolId: getId("riverside") };
  const recordColumns = { ...studentColumns, caseId, authorId: ownerId };

  const insertEvent = (kind: CaseEventKind, at: Date) =>
    ownerDb.insert(caseEvents).values({ ...studentColumns, caseId, actorId: ownerId, kind, at });

  async function changeStatus(status: CaseStatus, eventKind: CaseEventKind, day: number) {
    await ownerDb
      .update(cases)
      .set({ status, statusChangedAt: getTime(day) })
      .where(eq(cases.id, caseId));
    await insertEvent(eventKind, getTime(day));
  }

  await ownerDb
    .insert(cases)
    .values({ ...studentColumns, id: caseId, ownerId, openedAt, statusChangedAt: openedAt });
  await insertEvent("opened", openedAt);
  await ownerDb.insert(meetings).values(
    story.meetings.map((meeting) => ({
      ...recordColumns,
      ...buildMeetingFields(context, meeting),
    })),
  );
  await ownerDb.insert(actionItems).values(
    story.actionItems.map(({ text, assignee, dueDay, doneDay }) => ({
      ...recordColumns,
      text,
      assigneeId: getId(assignee),
      dueDate: dueDay === undefined ? null : getDate(dueDay),
      done: doneDay !== undefined,
      doneAt: doneDay === undefined ? null : getTime(doneDay),
      createdAt: getTime(story.openedDay + 2),
    })),
  );
  if (story.report) {
    const { title, body, day, isFinal } = story.report;
    await ownerDb.insert(reports).values({
      ...recordColumns,
      title,
      body,
      status: isFinal ? "final" : "draft",
      createdAt: getTime(day),
      finalisedAt: isFinal ? getTime(day, 15) : null,
    });
  }
  if (story.monitoringDay !== undefined) {
    await changeStatus("monitoring", "monitoring_started", story.monitoringDay);
  }
  if (story.closedDay !== undefined) await changeStatus("closed", "closed", story.closedDay);
}

export async function seedCases(context: DemoContext): Promise<void> {
  const { ownerDb, getId } = context;
  for (const story of CASE_STORIES) await seedCase(context, story);
  await ownerDb.insert(meetings).values(
    DROP_IN_STORIES.map(({ student, ...meeting }) => ({
      ...buildMeetingFields(context, meeting),
      studentId: getId(student),
      schoolId: getId("riverside"),
      authorId: getId("counsellor"),
    })),
  );
}
