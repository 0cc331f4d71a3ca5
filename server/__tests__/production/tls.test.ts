import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { generate } from "selfsigned";
import supertest from "supertest";

import { connectBackend } from "../../../dev/backend";
import { startPostgresCluster } from "../../../dev/postgres-cluster";
import { runAdminCommand, startServerProcess } from "../../../dev/server-process";
import { Inbox } from "../../../dev/stand-ins/inbox";
import { startMailServer } from "../../../dev/stand-ins/mail-server";
import { startSmsGateway } from "../../../dev/stand-ins/sms-gateway";
import { LOOPBACK, serveOnLoopback } from "../../../dev/stand-ins/stand-in";
import { createDependencies } from "../../src/dependencies";
import { readTlsIdentity } from "../../src/http/create-server";
import { createLogger } from "../../src/logger";
import { createSmtpClient } from "../../src/outbound/mail";
import { readSettings } from "../../src/settings";
import { setUpCleanup } from "./cleanup";

const MESSAGE = { subject: "Test", text: "Test" };
const AI_REPLY = JSON.stringify([{ text: "Check in weekly.", source: "ai" }]);
const EMAIL = "operator@example.org";
const PHONE = "+12025550100";

const logger = createLogger("fatal");
const inbox = new Inbox();
const closeAfterAll = setUpCleanup();
let tlsIdentity, environment, plainSmtpUrl, untrustingClients;

async function generateTlsIdentity() {
  const { cert, private: key } = await generate([{ name: "commonName", value: "Waymark test" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: LOOPBACK }] }],
  });
  return { cert, key };
}

beforeAll(async () => {
  tlsIdentity = await generateTlsIdentity();
  const directory = await mkdtemp(path.join(tmpdir(), "waymark-tls-"));
  closeAfterAll({ close: () => rm(directory, { recursive: true }) });
  const certFile = path.join(directory, "cert.pem");
  const keyFile = path.join(directory, "key.pem");
  await Promise.all([writeFile(certFile, tlsIdentity.cert), writeFile(keyFile, tlsIdentity.key)]);

  const cluster = closeAfterAll(await startPostgresCluster(tlsIdentity));
  const mailServer = closeAfterAll(await startMailServer(inbox, { tlsIdentity }));
  const smsGateway = closeAfterAll(await startSmsGateway(inbox, tlsIdentity));
  const aiService = closeAfterAll(
    await serveOnLoopback((_request, response) => response.end(AI_REPLY), tlsIdentity),
  );

  // `sslmode` and `requireTLS` are the parameters that the settings add to an address off loopback.
  const databaseUrl = `${cluster.databaseUrl}?sslmode=verify-full`;
  const backend = closeAfterAll(
    await connectBackend(`${databaseUrl}&sslrootcert=${certFile}`, logger),
  );
  plainSmtpUrl = backend.environment.SMTP_URL;
  environment = {
    ...backend.environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: `${mailServer.url}?requireTLS=true`,
    SMS_GATEWAY_URL: smsGateway.url,
    AI_SERVICE_URL: aiService.url,
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    NODE_EXTRA_CA_CERTS: certFile,
  };
  // Node reads NODE_EXTRA_CA_CERTS at start, so only child processes trust the certificate.
  untrustingClients = closeAfterAll(createDependencies(readSettings(environment), logger));
});

describe("the API with a certificate", () => {
  let instance;
  beforeAll(async () => {
    instance = await startServerProcess(environment);
  });
  afterAll(() => instance?.stop());

  test("serves HTTPS from a database that takes only TLS", async () => {
    await supertest(instance.url).get("/ready").ca(tlsIdentity.cert).expect(204);
  });

  test("does not answer plain HTTP", async () => {
    const plainUrl = instance.url.replace("https:", "http:");

    await expect(supertest(plainUrl).get("/health")).rejects.toMatchObject({ code: "ECONNRESET" });
  });
});

describe("`admin check` with a trusted certificate", () => {
  let stdout;
  beforeAll(async () => {
    ({ stdout } = await runAdminCommand(environment, ["check", "--email", EMAIL, "--sms", PHONE]));
  });

  test.each(["Certificate", "Database", "Mail", "SMS", "AI"])("passes %s", (checkName) => {
    expect(stdout).toMatch(new RegExp(`^ok +${checkName}:`, "m"));
  });

  test("delivers both test messages", () => {
    expect(inbox.messages.map((message) => message.to)).toEqual([EMAIL, PHONE]);
  });
});

test.each([
  ["PostgreSQL's owner login", ({ ownerDb }) => ownerDb.$client.query("select")],
  ["PostgreSQL's restricted login", ({ restrictedPool }) => restrictedPool.query("select")],
  ["the mail client", ({ messenger }) => messenger.email(EMAIL, MESSAGE)],
  ["the SMS client", ({ messenger }) => messenger.sms(PHONE, MESSAGE)],
  ["the AI client", ({ ai }) => ai.postPayload("/plans/suggestions", {}, "en")],
])("%s refuses an untrusted certificate", async (_, connect) => {
  await expect(connect(untrustingClients)).rejects.toThrow(/self.signed certificate/);
});

test("the mail client refuses a server that offers no STARTTLS", async () => {
  const mail = createSmtpClient(`${plainSmtpUrl}?requireTLS=true`, EMAIL);

  await expect(mail.sendMail({ to: EMAIL, ...MESSAGE })).rejects.toMatchObject({ code: "ETLS" });
});

test("a key file that holds no key gets a plain message", async () => {
  await expect(
    readTlsIdentity({ ...environment, TLS_KEY_FILE: environment.TLS_CERT_FILE }),
  ).rejects.toThrow("must name a PEM certificate and its key");
});
