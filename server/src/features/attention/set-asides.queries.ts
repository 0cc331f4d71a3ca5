import { and, eq, gt, isNull, or, sql } from "drizzle-orm";

import { setAsides } from "../../db/schema/attention";
import { riskSnapshots } from "../../db/schema/results";
import { type Actor, db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";
import { listRiskHistory } from "../students/risk.queries";
import { hasWorsened, type Measurement } from "./attention.rules";

const DATE_NOT_IN_FUTURE = defineError(422, "date_not_in_future", {
  en: "Choose a date after today.",
  tr: "Bugünden sonraki bir tarih seçin.",
});

const NO_RISK_DATA = defineError(422, "no_risk_data", {
  en: "This student has no attendance or grades yet, so they aren't on the list.",
  tr: "Bu öğrencinin henüz devam ya da not bilgisi yok, bu yüzden listede değil.",
});

const snapshotsSinceBaseline = sql<Measurement[]>`json_agg(json_build_object(
  'index', ${riskSnapshots.index},
  'inputs', json_build_object(
    'attendance', ${riskSnapshots.attendance},
    'gradeAvg', ${riskSnapshots.gradeAvg},
    'selAvg', ${riskSnapshots.selAvg}
  )
) order by ${riskSnapshots.date})`;

/** The set-asides that neither their date nor worse data has ended. */
export async function listActiveSetAsides(actor: Actor) {
  const rows = await db
    .select({
      studentId: setAsides.studentId,
      until: setAsides.until,
      baseline: setAsides.baseline,
      snapshots: snapshotsSinceBaseline,
    })
    .from(setAsides)
    .innerJoin(
      riskSnapshots,
      and(
        eq(riskSnapshots.studentId, setAsides.studentId),
        sql`${riskSnapshots.date} >= (${setAsides.baseline} ->> 'date')::date`,
      ),
    )
    .where(
      and(
        eq(setAsides.schoolId, actor.schoolId),
        or(isNull(setAsides.until), gt(setAsides.until, actor.today)),
      ),
    )
    .groupBy(setAsides.studentId);
  return rows.filter(
    ({ baseline, snapshots }) => !hasWorsened([baseline, ...snapshots], actor.passMarkPercent),
  );
}

export async function saveSetAside(actor: Actor, studentId: string, until: string | null) {
  if (until !== null && until <= actor.today) throw new HttpError(DATE_NOT_IN_FUTURE);
  const baseline = (await listRiskHistory(studentId)).at(-1);
  if (!baseline) throw new HttpError(NO_RISK_DATA);
  await db
    .insert(setAsides)
    .values({ studentId, schoolId: actor.schoolId, until, baseline })
    .onConflictDoUpdate({ target: setAsides.studentId, set: { until, baseline } });
}

export async function deleteSetAside(studentId: string): Promise<void> {
  await db.delete(setAsides).where(eq(setAsides.studentId, studentId));
}
