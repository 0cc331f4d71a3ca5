import supertest from "supertest";

import { CAST } from "../../../dev/demo/cast";
import { startPostgresCluster } from "../../../dev/postgres-cluster";
import { startServerProcess } from "../../../dev/server-process";
import { serveOnLoopback } from "../../../dev/stand-ins/stand-in";
import { waitUntil } from "../../../dev/wait-until";
import { connectBackend } from "../../../dev/backend";
import { users } from "../../src/db/schema/people";
import { createLogger } from "../../src/logger";
import { seedCast } from "../support/seed-cast";

const gatewayResponses = [];
let cluster, backend, slowGateway, instance, ids;

const queueNotice = () =>
  backend.dependencies.ownerDb.$client.query("select graphile_worker.add_job('send_notice', $1)", [
    { recipientId: ids.parent },
  ]);

const requestCode = () =>
  supertest(instance.url)
    .post("/auth/code")
    .send({ privacyCode: CAST.parent.privacyCode, channel: "email" });

// The database crashes while a notice is being sent, so the job's outcome cannot be stored.
beforeAll(async () => {
  cluster = await startPostgresCluster();
  backend = await connectBackend(cluster.databaseUrl, createLogger("fatal"));
  ids = await seedCast(backend.dependencies);
  await backend.dependencies.ownerDb.update(users).set({ contactChannel: "sms" });
  slowGateway = await serveOnLoopback((_request, response) => gatewayResponses.push(response));
  instance = await startServerProcess({ ...backend.environment, SMS_GATEWAY_URL: slowGateway.url });

  await queueNotice();
  await waitUntil("the gateway is called", () => gatewayResponses.length > 0);
  await cluster.crash();
  gatewayResponses.pop().writeHead(202).end();
});

afterAll(async () => {
  await Promise.all([instance?.stop("SIGKILL"), slowGateway?.close(), backend?.close()]);
  await cluster?.close();
});

describe("while the database is down", () => {
  test("the server is healthy and not ready", async () => {
    await supertest(instance.url).get("/health").expect(204);
    await supertest(instance.url).get("/ready").expect(503);
  });

  test("a signed-in request answers 503, which does not sign the user out", async () => {
    const response = await supertest(instance.url).get("/me").auth("token", { type: "bearer" });

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  test("a failure is logged under the reply's request id", async () => {
    const requestId = (await requestCode().expect(503)).get("X-Request-Id");
    const findLogLine = () => instance.logLines.find((line) => line.includes(requestId));
    await waitUntil("the request is logged", findLogLine);

    expect(JSON.parse(findLogLine())).toMatchObject({
      msg: "request failed",
      err: { code: "ECONNREFUSED" },
    });
  });
});

describe("once the database is back", () => {
  beforeAll(() => cluster.start());

  test("requests are served with no restart", async () => {
    await supertest(instance.url).get("/ready").expect(204);
    await requestCode().expect(200);
  });

  test("jobs run again", async () => {
    await queueNotice();

    await waitUntil("the gateway is called", () => gatewayResponses.length > 0);

    expect(gatewayResponses[0].req.headers["x-kannel-to"]).toBe(CAST.parent.phone);
  });
});
