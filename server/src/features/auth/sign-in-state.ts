import { addMinutes } from "date-fns/addMinutes";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { eq } from "drizzle-orm";

import type { OwnerDb } from "../../db/connect";
import { signInStates } from "../../db/schema/auth";
import { HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { SIGN_IN_LOCKED, TOO_MANY_SENDS, WRONG_OTP } from "./auth.errors";

const MAX_SENDS = 3;
const SEND_WINDOW_MINUTES = 10;
const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

type SignInState = typeof signInStates.$inferSelect;

/** The changes to store, and the error to throw once they are committed. */
interface Transition {
  changes?: Partial<SignInState>;
  error?: HttpError;
}

const NO_OTP = { otpHash: null, otpExpiresAt: null };

const getSecondsUntil = (time: Date, now: Date) =>
  differenceInSeconds(time, now, { roundingMethod: "ceil" });

function findLockError({ lockedUntil }: Pick<SignInState, "lockedUntil">, now: Date) {
  if (!lockedUntil || lockedUntil <= now) return undefined;
  return new HttpError(SIGN_IN_LOCKED, getSecondsUntil(lockedUntil, now));
}

export function reserveSend(state: SignInState, now: Date): Transition {
  const lockError = findLockError(state, now);
  if (lockError) return { error: lockError };

  const recentSends = state.sendTimes.filter((time) => addMinutes(time, SEND_WINDOW_MINUTES) > now);
  const [oldestSend] = recentSends;
  if (oldestSend && recentSends.length >= MAX_SENDS) {
    const windowEnd = addMinutes(oldestSend, SEND_WINDOW_MINUTES);
    return { error: new HttpError(TOO_MANY_SENDS, getSecondsUntil(windowEnd, now)) };
  }
  return { changes: { sendTimes: [...recentSends, now] } };
}

export function releaseSend({ sendTimes }: SignInState, sendTime: Date): Transition {
  const sendIndex = sendTimes.findIndex((time) => time.getTime() === sendTime.getTime());
  return { changes: { sendTimes: sendTimes.filter((_, index) => index !== sendIndex) } };
}

export function consumeOtp(state: SignInState, otpHash: string, now: Date): Transition {
  const lockError = findLockError(state, now);
  if (lockError) return { error: lockError };

  if (state.otpHash === otpHash && state.otpExpiresAt && state.otpExpiresAt > now) {
    return { changes: { ...NO_OTP, failureCount: 0, sendTimes: [] } };
  }
  const failureCount = state.failureCount + 1;
  if (failureCount < MAX_FAILURES)
    return { changes: { failureCount }, error: new HttpError(WRONG_OTP) };

  const changes = { ...NO_OTP, failureCount: 0, lockedUntil: addMinutes(now, LOCK_MINUTES) };
  return { changes, error: findLockError(changes, now) };
}

/** Runs one transition under the account's row lock, so parallel attempts count one by one. */
export async function applyTransition(
  ownerDb: OwnerDb,
  userId: string,
  computeTransition: (state: SignInState) => Transition,
): Promise<void> {
  const { error } = await ownerDb.transaction(async (transaction) => {
    // The upsert creates the row if needed and locks it either way.
    const state = requireRow(
      await transaction
        .insert(signInStates)
        .values({ userId })
        .onConflictDoUpdate({ target: signInStates.userId, set: { userId } })
        .returning(),
    );
    const transition = computeTransition(state);
    if (transition.changes) {
      await transaction
        .update(signInStates)
        .set(transition.changes)
        .where(eq(signInStates.userId, userId));
    }
    return transition;
  });
  if (error) throw error;
}
