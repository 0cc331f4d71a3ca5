import { CAST } from "../../../../dev/demo/cast";
import { auditEvents } from "../../../src/db/schema/audit";
import { sessions, signInStates } from "../../../src/db/schema/auth";
import { installation, rateLimits } from "../../../src/db/schema/system";

export const sessionsEntry = {
  table: sessions,
  keyExpression: "user_id",
  updateColumn: "biometric_enabled",
  seedRows: ({ ids }) => ({
    keys: ids,
    newRows: { forged: { userId: ids.student, tokenHash: "forged" } },
  }),
  expected: Object.fromEntries(
    Object.keys(CAST).map((actor) => [
      actor,
      { select: [actor], update: [actor], delete: [actor] },
    ]),
  ),
};

export const signInStatesEntry = {
  table: signInStates,
  keyExpression: "user_id",
  updateColumn: "failure_count",
  async seedRows({ ids, insertRow }) {
    await insertRow(signInStates, { userId: ids.student });
    return { keys: { student: ids.student }, newRows: { parent: { userId: ids.parent } } };
  },
  expected: {},
};

export const installationEntry = {
  table: installation,
  keyExpression: "secret_fingerprint",
  updateColumn: "secret_fingerprint",
  seedRows: ({ dependencies }) => ({
    keys: { stored: dependencies.hasher.fingerprint },
    newRows: { second: { secretFingerprint: "second" } },
  }),
  expected: {},
};

export const rateLimitsEntry = {
  table: rateLimits,
  keyExpression: "key",
  updateColumn: "points",
  async seedRows({ insertRow }) {
    const counter = await insertRow(rateLimits, { key: "counter" });
    return { keys: { counter: counter.key }, newRows: { second: { key: "second" } } };
  },
  expected: {},
};

export const auditEventsEntry = {
  table: auditEvents,
  updateColumn: "detail",
  async seedRows({ ids, insertRow, clock }) {
    const event = { at: clock.getTime(), kind: "profile_opened", actorId: ids.teacher };
    const stored = await insertRow(auditEvents, event);
    return { keys: { stored: stored.id }, newRows: { byTeacher: event } };
  },
  expected: { teacher: { insert: ["byTeacher"] } },
};
