import type { Logger } from "pino";

import { type Clock, systemClock } from "./clock";
import { connectDatabase, type Database } from "./db/connect";
import { createHasher, type Hasher } from "./hasher";
import { type AiClient, createAiClient } from "./outbound/ai";
import { createSmtpClient } from "./outbound/mail";
import { createMessenger, type Messenger } from "./outbound/messenger";
import { createKannelClient } from "./outbound/sms";
import type { Settings } from "./settings";

/** Everything outside the process. A consumer declares what it needs with `Pick`. */
export interface Dependencies extends Database {
  settings: Settings;
  hasher: Hasher;
  messenger: Messenger;
  ai: AiClient | undefined;
  clock: Clock;
  logger: Logger;
}

export function createDependencies(settings: Settings, logger: Logger): Dependencies {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, SMS_FROM, AI_SERVICE_URL, AI_SERVICE_KEY } =
    settings;
  const hasher = createHasher(settings.APP_SECRET);
  return {
    ...connectDatabase(settings.DATABASE_URL, hasher, logger),
    settings,
    hasher,
    messenger: createMessenger(
      SMTP_URL && MAIL_FROM ? createSmtpClient(SMTP_URL, MAIL_FROM) : undefined,
      SMS_GATEWAY_URL ? createKannelClient(SMS_GATEWAY_URL, SMS_FROM) : undefined,
    ),
    ai: AI_SERVICE_URL ? createAiClient(AI_SERVICE_URL, AI_SERVICE_KEY) : undefined,
    clock: systemClock,
    logger,
  };
}
