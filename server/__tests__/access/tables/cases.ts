import { actionItems, caseEvents, cases, meetings } from "../../../src/db/schema/cases";
import {
  buildActionItem,
  buildCase,
  buildMeeting,
  getRecordColumns,
  insertActionItem,
  insertCase,
  insertMeeting,
} from "../../support/case-fixtures";

const insertOtherSchoolCase = (server) =>
  insertCase(server, "otherSchoolStudent", "otherSchoolCounsellor");

export const casesEntry = {
  table: cases,
  updateColumn: "status",
  seedRows: async (server) => ({
    keys: {
      riverside: (await insertCase(server)).id,
      hillcrest: (await insertOtherSchoolCase(server)).id,
    },
    newRows: {
      open: buildCase(server, "classmate"),
      alreadyClosed: { ...buildCase(server, "classmate"), status: "closed" },
      ownedByTeacher: buildCase(server, "classmate", "teacher"),
    },
  }),
  expected: {
    counsellor: { select: ["riverside"], insert: ["open"], update: ["riverside"] },
    secondCounsellor: { select: ["riverside"] },
    otherSchoolCounsellor: { select: ["hillcrest"], update: ["hillcrest"] },
  },
};

export const caseEventsEntry = {
  table: caseEvents,
  updateColumn: "kind",
  async seedRows(server) {
    const studentCase = await insertCase(server);
    const event = {
      ...getRecordColumns(studentCase),
      actorId: server.ids.counsellor,
      kind: "opened",
      at: studentCase.openedAt,
    };
    return {
      keys: { event: (await server.insertRow(caseEvents, event)).id },
      newRows: { byCounsellor: event, byTeacher: { ...event, actorId: server.ids.teacher } },
    };
  },
  expected: {
    counsellor: { select: ["event"], insert: ["byCounsellor"] },
    secondCounsellor: { select: ["event"] },
  },
};

export const meetingsEntry = {
  table: meetings,
  updateColumn: "notes",
  async seedRows(server) {
    const studentCase = await insertCase(server);
    const dropIn = { caseId: null, authorId: server.ids.secondCounsellor };
    return {
      keys: {
        inCase: (await insertMeeting(server, studentCase)).id,
        dropIn: (await insertMeeting(server, studentCase, dropIn)).id,
      },
      newRows: {
        byCounsellor: buildMeeting(studentCase),
        byTeacher: buildMeeting(studentCase, { authorId: server.ids.teacher }),
      },
    };
  },
  expected: {
    counsellor: {
      select: ["inCase", "dropIn"],
      insert: ["byCounsellor"],
      update: ["inCase"],
      delete: ["inCase"],
    },
    secondCounsellor: { select: ["inCase", "dropIn"], update: ["dropIn"], delete: ["dropIn"] },
  },
};

const ASSIGNEES = ["counsellor", "secondCounsellor", "teacher"];

export const actionItemsEntry = {
  table: actionItems,
  updateColumn: "done",
  async seedRows(server) {
    const studentCase = await insertCase(server);
    const keys = {};
    for (const castKey of ASSIGNEES) {
      keys[castKey] = (
        await insertActionItem(server, studentCase, { assigneeId: server.ids[castKey] })
      ).id;
    }
    const teacherColumns = { authorId: server.ids.teacher, assigneeId: server.ids.teacher };
    return {
      keys,
      newRows: {
        byCounsellor: buildActionItem(studentCase),
        byTeacher: buildActionItem(studentCase, teacherColumns),
      },
    };
  },
  expected: {
    counsellor: {
      select: ASSIGNEES,
      insert: ["byCounsellor"],
      update: ASSIGNEES,
      delete: ASSIGNEES,
    },
    secondCounsellor: { select: ASSIGNEES, update: ["secondCounsellor"] },
    teacher: { select: ["teacher"], update: ["teacher"] },
  },
};
