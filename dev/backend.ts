import type { Logger } from "pino";

import { migrateDatabase } from "../server/src/db/migrate";
import { createDependencies } from "../server/src/dependencies";
import { readSettings } from "../server/src/settings";
import { buildDatabaseUrl, ensureDatabase } from "./databases";
import { startAiService } from "./stand-ins/ai-service";
import { Inbox } from "./stand-ins/inbox";
import { startMailServer } from "./stand-ins/mail-server";
import { startSmsGateway } from "./stand-ins/sms-gateway";

export type Backend = Awaited<ReturnType<typeof connectBackend>>;

/** Migrates a database and builds the server's real clients, pointed at loopback stand-ins. */
export async function connectBackend(databaseUrl: string, logger: Logger) {
  const inbox = new Inbox();
  const [mailServer, smsGateway, aiService] = await Promise.all([
    startMailServer(inbox),
    startSmsGateway(inbox),
    startAiService(),
  ]);

  const environment = {
    DATABASE_URL: databaseUrl,
    APP_SECRET: "waymark-development-secret-not-for-production",
    SMTP_URL: mailServer.url,
    MAIL_FROM: "Waymark <waymark@example.org>",
    SMS_GATEWAY_URL: smsGateway.url,
    AI_SERVICE_URL: aiService.url,
    AI_SERVICE_KEY: "waymark-development-ai-key",
    PLATFORM_API_KEY: "waymark-development-platform-api-key",
  };
  const dependencies = createDependencies(readSettings(environment), logger);
  await migrateDatabase(dependencies.ownerDb, environment.DATABASE_URL, dependencies.hasher);

  return {
    dependencies,
    /** The same settings, for a server or an admin command in another process. */
    environment,
    inbox,
    aiService,
    close: async () => {
      await Promise.all(
        [dependencies, mailServer, smsGateway, aiService].map((resource) => resource.close()),
      );
    },
  };
}

export async function startBackend(databaseName: string, logger: Logger): Promise<Backend> {
  await ensureDatabase(databaseName);
  return connectBackend(buildDatabaseUrl(databaseName), logger);
}
