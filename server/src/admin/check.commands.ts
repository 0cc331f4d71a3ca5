import { randomBytes } from "node:crypto";

import { DEFAULT_LOCALE } from "@waymark/contract/locale";
import { type Command, InvalidArgumentError } from "commander";
import { parsePhoneNumberFromString } from "libphonenumber-js";

import { assertDatabaseReady } from "../db/verify";
import type { Dependencies } from "../dependencies";
import { suggestionsReplySchema } from "../features/ai/ai-replies";
import { getExpiryTime, readTlsIdentity } from "../http/create-server";
import { getLoadedCatalogue } from "../intake/occupations/catalogue-store";
import { countJobs } from "../jobs/count-jobs";
import { describeFailure, OperatorError } from "../operator-error";
import { createSmtpClient } from "../outbound/mail";
import type { Message } from "../outbound/messenger";
import { readServerSettings } from "../settings";
import { runWithDependencies } from "./context";

const TEST_MESSAGE: Message = {
  subject: "Waymark test message",
  text: "Waymark test message. Turkish letters: çğıöşü ÇĞİÖŞÜ",
};

interface Recipients {
  email?: string;
  sms?: string;
}

/** Resolves to what it found, or rejects with what is wrong. */
type Check = (dependencies: Dependencies, recipients: Recipients) => Promise<string>;

const checkCertificate: Check = async ({ settings, clock }) => {
  const tlsIdentity = await readTlsIdentity(settings);
  if (!tlsIdentity) return settings.TRUST_PROXY ? "left to the proxy" : "not needed on loopback";
  const expiryTime = getExpiryTime(tlsIdentity);
  if (expiryTime < clock.getTime()) throw new OperatorError("TLS_CERT_FILE has expired.");
  return `valid until ${expiryTime.toISOString()}`;
};

const checkDatabase: Check = async (dependencies) => {
  await assertDatabaseReady(dependencies);
  const { queuedCount, failedCount } = await countJobs(dependencies.ownerDb);
  return `up to date. Queued jobs: ${queuedCount}, of which failing: ${failedCount}`;
};

const checkCatalogue: Check = async ({ ownerDb }) => {
  const catalogue = await getLoadedCatalogue(ownerDb);
  if (catalogue) return `${catalogue.name}, ${catalogue.occupationCount} occupations`;
  throw new OperatorError("None is loaded. Run `npm run admin -- occupations import PATH`.");
};

const checkMail: Check = async ({ settings: { SMTP_URL = "", MAIL_FROM = "" } }, { email }) => {
  const mail = createSmtpClient(SMTP_URL, MAIL_FROM);
  if (!email) {
    await mail.verifyConnection();
    return "connected. Add --email ADDRESS to send a test message";
  }
  await mail.sendMail({ to: email, ...TEST_MESSAGE });
  return `sent a test message to ${email}`;
};

const checkSms: Check = async ({ messenger }, { sms }) => {
  if (!sms)
    return messenger.sms ? "not tried. Add --sms NUMBER to send a test message" : "not set up";
  if (!messenger.sms) throw new OperatorError("SMS_GATEWAY_URL is not set.");
  await messenger.sms(sms, TEST_MESSAGE);
  return `sent a test message to ${sms}`;
};

const checkAi: Check = async ({ ai }) => {
  if (!ai) return "not set up";
  const payload = { key: randomBytes(16).toString("hex"), scores: { attendance: 80, grades: 50 } };
  const reply = await ai.postPayload("/plans/suggestions", payload, DEFAULT_LOCALE);
  if (!suggestionsReplySchema.safeParse(reply).success) {
    throw new OperatorError("The reply from AI_SERVICE_URL is not a list of suggestions.");
  }
  return "answered a request with sample scores";
};

const CHECKS: Record<string, Check> = {
  Certificate: checkCertificate,
  Database: checkDatabase,
  "Occupation catalogue": checkCatalogue,
  Mail: checkMail,
  SMS: checkSms,
  AI: checkAi,
};

async function runChecks(dependencies: Dependencies, recipients: Recipients): Promise<void> {
  const failedNames: string[] = [];
  console.log("ok      Settings: valid");
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      console.log(`ok      ${name}: ${await runCheck(dependencies, recipients)}`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${describeFailure(error)}`);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) throw new OperatorError(`Failed checks: ${failedNames.join(", ")}.`);
}

function parsePhoneArgument(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(text);
  if (!phoneNumber) throw new InvalidArgumentError("Start with + and the country code.");
  return phoneNumber.number;
}

export function addCheckCommands(program: Command): void {
  program
    .command("check")
    .description("check the settings, the database, the occupation catalogue and each service")
    .option("--email <address>", "send a test e-mail")
    .option("--sms <number>", "send a test SMS", parsePhoneArgument)
    .action((recipients: Recipients) =>
      runWithDependencies(
        (dependencies) => runChecks(dependencies, recipients),
        readServerSettings(process.env),
      ),
    );
}
