import { isStaffRole } from "@waymark/contract/common";
import { profileEndpoints } from "@waymark/contract/profile";

import { defineRoute } from "../../http/route";
import { logRecordOpened } from "../audit/audit.queries";
import { listLatestReports } from "../reports/reports.queries";
import { listResults } from "../students/results.queries";
import { listRiskHistory } from "../students/risk.queries";
import { requireStudent } from "../students/students.queries";
import { getCareersSection } from "./sections/careers";
import { getCasesSection } from "./sections/cases";
import { getFamilySection } from "./sections/family";
import { getPlansSection } from "./sections/plans";
import { getRequestsSection } from "./sections/requests";

export const profileRoutes = [
  defineRoute(profileEndpoints.getProfile, async ({ actor, params: { id }, now, locale }) => {
    const student = await requireStudent(id);
    const isStaff = isStaffRole(actor.role);
    const isCounsellor = actor.role === "counsellor";
    const [risk, results, latestReports, plans, requests, cases, family, careers] =
      await Promise.all([
        listRiskHistory(id),
        listResults(id),
        listLatestReports(actor, id),
        isStaff ? getPlansSection(actor, id) : null,
        isStaff ? getRequestsSection(actor, id, now) : null,
        isCounsellor ? getCasesSection(actor, id) : null,
        isCounsellor ? getFamilySection(id) : null,
        isCounsellor ? getCareersSection(id, locale) : null,
        isStaff ? logRecordOpened(actor, "profile_opened", id, now) : null,
      ]);
    return {
      ...student,
      userId: id,
      risk,
      results,
      latestReports,
      plans,
      requests,
      cases,
      family,
      careers,
    };
  }),
];
