import { createAiBoundary } from "../../src/features/ai/ai-boundary";
import { createLogger } from "../../src/logger";

const REQUEST = { actorId: "actor", locale: "en" };

const createUnlimitedCounter = () => ({ incrementCount: async () => ({ count: 1 }) });

function createBoundary(buildReply) {
  const ai = { postPayload: async (_path, payload) => buildReply(payload) };
  return createAiBoundary(ai, createUnlimitedCounter, createLogger("error"));
}

/** Each student's `risk` score equals their index, so a test can recognise them in a payload. */
const buildStudents = (count) =>
  Array.from({ length: count }, (_, index) => ({
    studentId: `student${index}`,
    scores: { risk: index },
  }));

const requestInterventions = (boundary) =>
  boundary.suggestInterventions({ ...REQUEST, student: buildStudents(1)[0] });

test("with no client, suggestions are not set up", async () => {
  const boundary = createAiBoundary(undefined, createUnlimitedCounter, createLogger("error"));

  await expect(requestInterventions(boundary)).rejects.toThrow("ai_not_set_up");
});

describe("interventions", () => {
  const suggestion = { text: "Check in daily.", source: "ai" };

  test.each([
    ["prose", "I cannot help with that."],
    ["null", null],
    ["an empty list", []],
    ["eleven suggestions", Array(11).fill(suggestion)],
    ["blank text", [{ ...suggestion, text: " " }]],
    ["oversized text", [{ ...suggestion, text: "a".repeat(501) }]],
    ["a NUL character", [{ ...suggestion, text: "a\0" }]],
    ["another source", [{ ...suggestion, source: "manual" }]],
  ])("a reply of %s is rejected", async (_, reply) => {
    await expect(requestInterventions(createBoundary(() => reply))).rejects.toThrow("ai_failed");
  });

  test("unknown fields in a reply are dropped", async () => {
    const boundary = createBoundary(() => [{ ...suggestion, confidence: 0.9 }]);

    expect((await requestInterventions(boundary)).suggestions).toEqual([suggestion]);
  });
});

describe("seating", () => {
  const seatByRisk = ({ cols, students }) =>
    students.map(({ key, scores }) => ({
      key,
      row: Math.floor(scores.risk / cols),
      col: scores.risk % cols,
    }));

  const requestSeating = (buildSeats) =>
    createBoundary((payload) => ({ seats: buildSeats(payload) })).suggestSeating({
      ...REQUEST,
      rows: 6,
      cols: 6,
      students: buildStudents(30),
    });

  test("keys are mapped back to their students", async () => {
    const { seats } = await requestSeating(seatByRisk);

    expect(seats).toHaveLength(30);
    for (const { row, col, studentId } of seats) expect(studentId).toBe(`student${row * 6 + col}`);
  });

  test("students are sent in a new order each time", async () => {
    const getSentOrder = async () =>
      (await requestSeating(seatByRisk)).sentPayload.students.map(({ scores }) => scores.risk);

    expect(await getSentOrder()).not.toEqual(await getSentOrder());
  });

  test("a reply that leaves a student out is rejected", async () => {
    await expect(requestSeating((payload) => seatByRisk(payload).slice(1))).rejects.toThrow(
      "ai_failed",
    );
  });

  test.each([
    ["an unknown key", () => ({ key: "unknown" })],
    ["a repeated key", ({ key }) => ({ key })],
    ["a shared seat", ({ row, col }) => ({ row, col })],
    ["a row off the grid", () => ({ row: 6 })],
    ["a negative column", () => ({ col: -1 })],
    ["a fractional row", () => ({ row: 0.5 })],
  ])("a reply with %s is rejected", async (_, buildFault) => {
    const buildSeats = (payload) => {
      const [firstSeat, ...otherSeats] = seatByRisk(payload);
      return [{ ...firstSeat, ...buildFault(otherSeats[0]) }, ...otherSeats];
    };

    await expect(requestSeating(buildSeats)).rejects.toThrow("ai_failed");
  });
});
