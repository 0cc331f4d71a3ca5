import type { GeneratedFile, Role } from "@waymark/contract/common";
import { and, eq, sql } from "drizzle-orm";

import { alertRecipients, alerts } from "../../db/schema/alerts";
import { careerPreferences, occupations, savedCareers } from "../../db/schema/careers";
import { classes, enrolments } from "../../db/schema/people";
import { reports } from "../../db/schema/reports";
import { meetingRequests } from "../../db/schema/requests";
import { surveyAnswers } from "../../db/schema/surveys";
import { tasks } from "../../db/schema/tasks";
import { type Actor, db } from "../../db/scope";
import { getMe } from "../me/me.queries";
import { listDevices } from "../privacy/devices.queries";
import { listResults } from "../students/results.queries";
import { listRiskHistory } from "../students/risk.queries";
import { listStudents, requireStudent } from "../students/students.queries";

async function collectStudentRecords({ id }: Actor) {
  return {
    profile: await requireStudent(id),
    results: await listResults(id),
    riskSnapshots: await listRiskHistory(id),
    reports: await db
      .select({ title: reports.title, body: reports.body, createdAt: reports.createdAt })
      .from(reports)
      .where(and(eq(reports.studentId, id), eq(reports.status, "final"))),
    tasks: await db
      .select({
        kind: tasks.kind,
        title: tasks.title,
        detail: tasks.detail,
        dueDate: tasks.dueDate,
        status: tasks.status,
        studentNote: tasks.studentNote,
        createdAt: tasks.createdAt,
      })
      .from(tasks)
      .where(eq(tasks.studentId, id)),
    savedCareers: await db
      .select({ occupationCode: occupations.code, title: occupations.title })
      .from(savedCareers)
      .innerJoin(occupations, eq(occupations.code, savedCareers.occupationCode))
      .where(eq(savedCareers.studentId, id)),
    careerPreferences: await db
      .select({ ratings: careerPreferences.ratings })
      .from(careerPreferences)
      .where(eq(careerPreferences.studentId, id)),
  };
}

async function collectParentRecords(actor: Actor) {
  return {
    children: await listStudents(actor),
    alerts: await db
      .select({
        studentId: alerts.studentId,
        kind: alerts.kind,
        title: alerts.title,
        text: alerts.text,
        createdAt: alerts.createdAt,
        readAt: alertRecipients.readAt,
        acknowledgedAt: alertRecipients.acknowledgedAt,
      })
      .from(alertRecipients)
      .innerJoin(alerts, eq(alerts.id, alertRecipients.alertId))
      .where(eq(alertRecipients.parentId, actor.id)),
    surveyAnswers: await db
      .select()
      .from(surveyAnswers)
      .where(eq(surveyAnswers.parentId, actor.id)),
  };
}

/** What staff write is about students, not about themselves, so it is not in their export. */
async function collectStaffRecords({ id }: Actor) {
  return {
    classes: await db
      .select({ name: classes.name })
      .from(enrolments)
      .innerJoin(classes, eq(classes.id, enrolments.classId))
      .where(eq(enrolments.userId, id)),
  };
}

const RECORD_COLLECTORS: Record<Role, (actor: Actor) => Promise<object>> = {
  student: collectStudentRecords,
  parent: collectParentRecords,
  teacher: collectStaffRecords,
  counsellor: collectStaffRecords,
};

export async function exportOwnData(actor: Actor, now: Date): Promise<GeneratedFile> {
  const { badges, ...account } = await getMe(actor);
  const { rows } = await db.execute(sql`select get_own_contacts() as contacts`);
  const data = {
    exportedAt: now,
    account,
    contacts: rows[0]?.contacts,
    devices: await listDevices(actor, now),
    meetingRequests: await db
      .select()
      .from(meetingRequests)
      .where(eq(meetingRequests.senderId, actor.id)),
    ...(await RECORD_COLLECTORS[actor.role](actor)),
  };
  return {
    fileName: `waymark-my-data-${actor.today}.json`,
    mediaType: "application/json",
    base64: Buffer.from(JSON.stringify(data, null, 2)).toString("base64"),
  };
}
