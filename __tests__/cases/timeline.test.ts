import { buildTimeline } from "../../src/components/cases/timeline";

const EMPTY_CASE = {
  events: [],
  meetings: [],
  actionItems: [],
  reports: [],
  tasks: [],
  alerts: [],
};

const getTimestamp = (day) => `2020-01-0${day}T09:00:00.000Z`;
const listKinds = (records) => buildTimeline({ ...EMPTY_CASE, ...records }).map(({ kind }) => kind);

test("records of every kind are merged, newest first", () => {
  const kinds = listKinds({
    events: [{ kind: "opened", at: getTimestamp(1), actorName: "Elif Şahin" }],
    meetings: [{ at: getTimestamp(4) }],
    actionItems: [{ createdAt: getTimestamp(2), doneAt: getTimestamp(7) }],
    reports: [{ createdAt: getTimestamp(8), finalisedAt: null }],
    tasks: [{ createdAt: getTimestamp(3), doneAt: null }],
    alerts: [
      {
        createdAt: getTimestamp(5),
        recipients: [{ acknowledgedAt: getTimestamp(6) }, { acknowledgedAt: null }],
      },
    ],
  });

  expect(kinds).toEqual([
    "report_started",
    "item_done",
    "alert_acknowledged",
    "alert_sent",
    "meeting_held",
    "task_sent",
    "item_added",
    "opened",
  ]);
});

test("a future meeting is planned, not held", () => {
  expect(listKinds({ meetings: [{ at: "2099-01-01T09:00:00.000Z" }] })).toEqual([
    "meeting_planned",
  ]);
});
