import { randomInt } from "node:crypto";

import {
  type authEndpoints,
  type Channel,
  type CodeRequest,
  OTP_LENGTH,
  OTP_LIFETIME_MINUTES,
} from "@waymark/contract/auth";
import type { ParsedRequestOf } from "@waymark/contract/endpoint";
import { addMinutes } from "date-fns/addMinutes";
import { eq } from "drizzle-orm";

import { auditEvents } from "../../db/schema/audit";
import { users } from "../../db/schema/people";
import type { Dependencies } from "../../dependencies";
import { HttpError } from "../../http/errors";
import { assertWithinLimit, createRateCounterFactory } from "../../http/rate-limit";
import { getContact } from "../../outbound/messenger";
import { type Account, findAccount } from "./accounts";
import * as errors from "./auth.errors";
import { buildOtpMessage } from "./otp-message";
import { createSession } from "./sessions";
import { applyTransition, consumeOtp, releaseSend, reserveSend } from "./sign-in-state";
import { getSourceNetwork } from "./source-network";

// Unknown codes per source address per minute. Past the first limit only unknown codes are
// refused, so typing mistakes cannot shut out a school behind one address. The second limit is
// reached only by a script and refuses every code, which bounds the guessing rate.
const UNKNOWN_CODE_LIMIT = 60;
const ADDRESS_BLOCK_LIMIT = 1_000;

const REFUSALS = {
  school_not_active: errors.SCHOOL_NOT_ACTIVE,
  deletion_pending: errors.DELETION_PENDING,
  underage: errors.UNDERAGE,
};

interface Attempt<Body> {
  body: Body;
  sourceAddress: string;
  now: Date;
}

type Verification = ParsedRequestOf<typeof authEndpoints.verifyCode>["body"];

export type AuthService = ReturnType<typeof createAuthService>;

export function createAuthService({
  ownerDb,
  hasher,
  messenger,
  logger,
}: Pick<Dependencies, "ownerDb" | "hasher" | "messenger" | "logger">) {
  const unknownCodes = createRateCounterFactory(ownerDb)("unknown-code", 60);

  async function findThrottledAccount({
    body,
    sourceAddress,
    now,
  }: Attempt<{ privacyCode: string }>) {
    const addressKey = hasher.hashSourceAddress(getSourceNetwork(sourceAddress));
    const account = await findAccount(ownerDb, hasher.hashPrivacyCode(body.privacyCode), now);
    const usage = await (account
      ? unknownCodes.getCount(addressKey)
      : unknownCodes.incrementCount(addressKey));
    assertWithinLimit(usage, account ? ADDRESS_BLOCK_LIMIT : UNKNOWN_CODE_LIMIT);
    return account;
  }

  /** Checks that the account may sign in, runs `step`, and logs a refusal by either. */
  async function runAuditedStep(account: Account, now: Date, step: () => Promise<void>) {
    try {
      if (account.refusal) throw new HttpError(REFUSALS[account.refusal]);
      await step();
    } catch (error) {
      if (error instanceof HttpError) {
        await ownerDb.insert(auditEvents).values({
          at: now,
          kind: "sign_in_refused",
          actorId: account.id,
          detail: error.definition.code,
        });
      }
      throw error;
    }
  }

  async function deliverOtp(account: Account, channel: Channel, otp: string) {
    const sendMessage = messenger[channel];
    const contact = getContact(account, channel);
    if (!sendMessage) throw new HttpError(errors.CHANNEL_NOT_SET_UP[channel]);
    if (!contact) throw new HttpError(errors.NO_CONTACT[channel]);

    try {
      await sendMessage(contact, buildOtpMessage(otp, account.locale));
    } catch (error) {
      logger.error({ err: error, channel }, "one-time code delivery failed");
      throw new HttpError(errors.SEND_FAILED);
    }
  }

  /** Runs `send` within the account's limit of sends. A failed send is not counted. */
  async function runCountedSend(account: Account, now: Date, send: () => Promise<void>) {
    await applyTransition(ownerDb, account.id, (state) => reserveSend(state, now));
    try {
      await send();
    } catch (error) {
      await applyTransition(ownerDb, account.id, (state) => releaseSend(state, now));
      throw error;
    }
  }

  async function sendCode(attempt: Attempt<CodeRequest>) {
    const { body, now } = attempt;
    const account = await findThrottledAccount(attempt);
    if (!account) throw new HttpError(errors.CODE_NOT_RECOGNISED);

    const otp = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, "0");
    await runAuditedStep(account, now, () =>
      runCountedSend(account, now, () => deliverOtp(account, body.channel, otp)),
    );

    // Stored after delivery, so a failed resend leaves the previous code valid.
    const expiresAt = addMinutes(now, OTP_LIFETIME_MINUTES);
    const changes = { otpHash: hasher.hashOtp(account.id, otp), otpExpiresAt: expiresAt };
    await applyTransition(ownerDb, account.id, () => ({ changes }));
    return { expiresAt };
  }

  async function verifyCode(attempt: Attempt<Verification>) {
    const { body, now } = attempt;
    const account = await findThrottledAccount(attempt);
    if (!account) throw new HttpError(errors.WRONG_OTP);

    const otpHash = hasher.hashOtp(account.id, body.otp);
    await runAuditedStep(account, now, () =>
      applyTransition(ownerDb, account.id, (state) => consumeOtp(state, otpHash, now)),
    );

    if (body.locale) {
      await ownerDb
        .update(users)
        .set({ locale: body.locale, localeChosen: true })
        .where(eq(users.id, account.id));
    }
    await ownerDb.insert(auditEvents).values({ at: now, kind: "sign_in", actorId: account.id });
    const session = await createSession(ownerDb, account, now, body.deviceName);
    return {
      ...session,
      userId: account.id,
      role: account.role,
      locale: body.locale ?? account.locale,
    };
  }

  return { sendCode, verifyCode };
}
