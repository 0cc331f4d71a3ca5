import { MAX_AI_REQUESTS_PER_WINDOW } from "../../src/features/ai/ai-boundary";
import { createAiClient } from "../../src/outbound/ai";
import { insertSnapshot, insertTestResult } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const AI_TIMEOUT_MS = 2_000;

const server = setUpTestServer({
  overrideDependencies: ({ aiService }) => ({
    ai: createAiClient(aiService.url, "test-key", AI_TIMEOUT_MS),
  }),
});

const requestSuggestions = (castKey = "teacher") =>
  server.createClientAs(castKey).post("/plans/suggestions").send({ studentId: server.ids.student });

afterEach(() => jest.restoreAllMocks());

test("suggestions come back under the real student id", async () => {
  const { body } = await requestSuggestions().expect(200);

  expect(body.studentId).toBe(server.ids.student);
  expect(body.suggestions).toEqual(Array(3).fill({ text: expect.any(String), source: "ai" }));
});

test("sentPayload is byte for byte what the service received", async () => {
  await insertTestResult(server, "student");

  const { body } = await requestSuggestions();

  expect(JSON.stringify(body.sentPayload)).toBe(server.aiService.requests[0].body);
});

test("the latest known scores are sent, rounded", async () => {
  await insertSnapshot(server, "student", { date: "2026-11-01" });
  await insertSnapshot(server, "student", { attendance: 77.5, gradeAvg: null });
  await insertTestResult(server, "student", { kind: "sel", scores: { self_awareness: 90 } });
  await insertTestResult(server, "student", {
    kind: "sel",
    takenAt: "2026-12-01",
    scores: { self_awareness: 0 },
  });

  const { body } = await requestSuggestions();

  expect(body.sentPayload.scores).toEqual({ attendance: 78, self_awareness: 0 });
});

test("the language is sent without the phone's region", async () => {
  await requestSuggestions().set("Accept-Language", "tr-CY,tr;q=0.9");

  expect(server.aiService.requests[0].headers["accept-language"]).toBe("tr");
});

test.each(["otherTeacher", "otherSchoolCounsellor", "parent", "student"])(
  "a request by the %s is refused before it reaches the service",
  async (castKey) => {
    await requestSuggestions(castKey).expect(403);

    expect(server.aiService.requests).toEqual([]);
  },
);

test.each(["slow", "failing", "refusing", "nonsensical"])(
  "a %s service gives the one error",
  async (mode) => {
    server.aiService.mode = mode;

    await requestSuggestions().expect(502, {
      code: "ai_failed",
      reason: "The AI didn’t give a usable answer.",
    });
  },
);

test("no database connection is held during the call", async () => {
  const { ai, restrictedPool, ownerDb } = server.dependencies;
  let busyConnectionCounts;
  jest.spyOn(ai, "postPayload").mockImplementation(async () => {
    busyConnectionCounts = [restrictedPool, ownerDb.$client].map(
      (pool) => pool.totalCount - pool.idleCount,
    );
    return [{ text: "Check in daily.", source: "ai" }];
  });

  await requestSuggestions().expect(200);

  expect(busyConnectionCounts).toEqual([0, 0]);
});

describe("once a user has reached the rate limit", () => {
  beforeEach(async () => {
    for (let count = 0; count < MAX_AI_REQUESTS_PER_WINDOW; count++) {
      await requestSuggestions().expect(200);
    }
  });

  test("their next request does not reach the service", async () => {
    await requestSuggestions().expect(429).expect("Retry-After", /^\d+$/);

    expect(server.aiService.requests).toHaveLength(MAX_AI_REQUESTS_PER_WINDOW);
  });

  test("a colleague is still served", async () => {
    await requestSuggestions("secondTeacher").expect(200);
  });
});
