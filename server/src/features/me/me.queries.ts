import type { Locale } from "@waymark/contract/locale";
import { eq, sql } from "drizzle-orm";

import { sessions } from "../../db/schema/auth";
import { classes, schools, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";
import { countBadges } from "./badges.queries";

const meQuery = db
  .select({
    id: users.id,
    schoolId: users.schoolId,
    role: users.role,
    displayName: users.displayName,
    contactChannel: users.contactChannel,
    locale: users.locale,
    biometricEnabled: sessions.biometricEnabled,
    deletionStatus: users.deletionStatus,
    createdAt: users.createdAt,
    className: classes.name,
    school: {
      name: schools.name,
      timeZone: schools.timeZone,
      gradeScale: schools.gradeScale,
      passMarkPercent: schools.passMarkPercent,
      urgentHelp: schools.urgentHelp,
    },
  })
  .from(sessions)
  .innerJoin(users, eq(users.id, sessions.userId))
  .innerJoin(schools, eq(schools.id, users.schoolId))
  .leftJoin(studentProfiles, eq(studentProfiles.userId, users.id))
  .leftJoin(classes, eq(classes.id, studentProfiles.classId))
  .where(eq(sessions.id, sql.placeholder("sessionId")))
  .prepare("me");

export async function getMe(actor: Actor) {
  const [rows, badges] = await Promise.all([
    meQuery.execute({ sessionId: actor.sessionId }),
    countBadges(actor),
  ]);
  const me = requireRow(rows);
  return { ...me, school: { ...me.school, today: actor.today }, badges };
}

export async function setLocale(actor: Actor, locale: Locale): Promise<void> {
  await db.update(users).set({ locale, localeChosen: true }).where(eq(users.id, actor.id));
}

export async function setBiometricEnabled(actor: Actor, biometricEnabled: boolean): Promise<void> {
  await db.update(sessions).set({ biometricEnabled }).where(eq(sessions.id, actor.sessionId));
}
