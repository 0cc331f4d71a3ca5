import { randomBytes } from "node:crypto";

import {
  AI_SCORE_NAMES,
  type AiPayload,
  type AnonymousStudent,
  type SeatingPayload,
} from "@waymark/contract/ai";
import type { Locale } from "@waymark/contract/locale";
import type { Logger } from "pino";
import type * as z from "zod";

import { HttpError } from "../../http/errors";
import { createRateLimiter, type RateCounterFactory } from "../../http/rate-limit";
import type { AiClient, AiPath } from "../../outbound/ai";
import { createSeatingReplySchema, suggestionsReplySchema } from "./ai-replies";
import { AI_FAILED, AI_NOT_SET_UP } from "./ai.errors";
import type { StudentScores } from "./scores.queries";

const KEY_BYTES = 16;
const RATE_WINDOW_SECONDS = 10 * 60;
export const MAX_AI_REQUESTS_PER_WINDOW = 60;

interface AiRequest {
  actorId: string;
  locale: Locale;
}

interface InterventionsRequest extends AiRequest {
  student: StudentScores;
}

interface SeatingRequest extends AiRequest {
  rows: number;
  cols: number;
  students: StudentScores[];
}

/** Copies only allow-listed scores. Rounding drops decimals that could fingerprint a student. */
function anonymiseStudent(student: StudentScores): AnonymousStudent {
  const scores: AnonymousStudent["scores"] = {};
  for (const name of AI_SCORE_NAMES) {
    const score = student.scores[name];
    if (typeof score === "number") scores[name] = Math.round(score);
  }
  return { key: randomBytes(KEY_BYTES).toString("hex"), scores };
}

export type AiBoundary = ReturnType<typeof createAiBoundary>;

/** The only code that reaches the AI service. It waits on the network: call it outside a scope. */
export function createAiBoundary(
  ai: AiClient | undefined,
  createRateCounter: RateCounterFactory,
  logger: Logger,
) {
  const enforceRateLimit = createRateLimiter(
    createRateCounter("ai", RATE_WINDOW_SECONDS),
    MAX_AI_REQUESTS_PER_WINDOW,
  );

  async function callService<Reply>(
    { actorId, locale }: AiRequest,
    path: AiPath,
    payload: AiPayload,
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    if (!ai) throw new HttpError(AI_NOT_SET_UP);
    await enforceRateLimit(actorId);
    try {
      return replySchema.parse(await ai.postPayload(path, payload, locale));
    } catch (error) {
      logger.warn({ err: error, path }, "AI request failed");
      throw new HttpError(AI_FAILED);
    }
  }

  async function suggestInterventions(request: InterventionsRequest) {
    const sentPayload = anonymiseStudent(request.student);
    const suggestions = await callService(
      request,
      "/plans/suggestions",
      sentPayload,
      suggestionsReplySchema,
    );
    return { suggestions, sentPayload };
  }

  async function suggestSeating(request: SeatingRequest) {
    const studentIdsByKey = new Map<string, string>();
    const students = request.students.map((student) => {
      const anonymousStudent = anonymiseStudent(student);
      studentIdsByKey.set(anonymousStudent.key, student.studentId);
      return anonymousStudent;
    });
    // The keys are random, so sorting by them is a uniform shuffle.
    students.sort((first, second) => first.key.localeCompare(second.key));

    const sentPayload: SeatingPayload = { rows: request.rows, cols: request.cols, students };
    const replySchema = createSeatingReplySchema(sentPayload);
    const reply = await callService(request, "/seating/suggest", sentPayload, replySchema);
    const seats = reply.seats.map(({ row, col, key }) => ({
      row,
      col,
      // `replySchema` has rejected every key that is not in the map.
      studentId: studentIdsByKey.get(key) as string,
    }));
    return { seats, sentPayload };
  }

  return { suggestInterventions, suggestSeating };
}
