import type { Role } from "@waymark/contract/common";
import type { Endpoint, RequestOf } from "@waymark/contract/endpoint";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { alertsApi } from "../api/alerts.api";
import { careersApi } from "../api/careers.api";
import { casesApi } from "../api/cases.api";
import { classesApi } from "../api/classes.api";
import type { ApiCall } from "../api/client";
import { familyApi } from "../api/family.api";
import { plansApi } from "../api/plans.api";
import { seatingApi } from "../api/seating.api";
import { studentsApi } from "../api/students.api";
import { surveysApi } from "../api/surveys.api";
import { tasksApi } from "../api/tasks.api";
import { todayApi } from "../api/today.api";
import { queryClient } from "../offline/query-client";
import { useSessionStore } from "../store/session.store";
import { buildPagedReadOptions, buildReadOptions } from "./read-options";

const prefetchRead = <E extends Endpoint>(call: ApiCall<E>, request: RequestOf<E>) =>
  void queryClient.prefetchQuery(buildReadOptions(call, request));

const prefetchPagedRead = <E extends Endpoint>(
  call: ApiCall<E>,
  request: RequestOf<E> & { query: object },
) => void queryClient.prefetchInfiniteQuery(buildPagedReadOptions(call, request));

function prefetchStaffTabs(): void {
  prefetchRead(todayApi.getToday, {});
  prefetchRead(classesApi.listClasses, {});
  prefetchRead(studentsApi.listStudents, {});
  prefetchRead(plansApi.listPlans, { query: { status: "active" } });
  prefetchPagedRead(seatingApi.listSeatingPlans, { query: {} });
}

const TAB_PREFETCHERS: Record<Role, (userId: string) => void> = {
  student(id) {
    prefetchRead(studentsApi.listResults, { params: { id } });
    prefetchRead(studentsApi.listRisk, { params: { id } });
    prefetchPagedRead(tasksApi.listTasks, { params: { id }, query: { status: "open" } });
    prefetchPagedRead(tasksApi.listTasks, { params: { id }, query: { status: "done" } });
    prefetchRead(careersApi.listCareers, { params: { id } });
  },
  parent() {
    prefetchRead(familyApi.listChildren, {});
    prefetchPagedRead(alertsApi.listReceivedAlerts, { query: {} });
    prefetchPagedRead(surveysApi.listReceivedSurveys, { query: {} });
  },
  teacher: prefetchStaffTabs,
  counsellor() {
    prefetchStaffTabs();
    prefetchRead(casesApi.listCases, {});
  },
};

/** Loads the role's tabs when a session opens, so that they work offline without a visit. */
export function usePrefetch(): void {
  const session = useSessionStore((state) => state.session);
  // The server writes some replies in the app's language.
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (session) TAB_PREFETCHERS[session.role](session.userId);
  }, [session, language]);
}
