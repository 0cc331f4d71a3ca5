import { Agent } from "node:http";

import supertest from "supertest";

import { CAST } from "../../../dev/demo/cast";
import { startServerProcess } from "../../../dev/server-process";
import { serveOnLoopback } from "../../../dev/stand-ins/stand-in";
import { waitUntil } from "../../../dev/wait-until";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
let slowGateway, gatewayResponse, instance;

beforeEach(async () => {
  slowGateway = await serveOnLoopback((_request, response) => (gatewayResponse = response));
  instance = await startServerProcess({ ...server.environment, SMS_GATEWAY_URL: slowGateway.url });
});

afterEach(() => Promise.all([instance?.stop("SIGKILL"), slowGateway.close()]));

test("on SIGTERM the server finishes the request in flight, takes no more, and exits with 0", async () => {
  const responseInFlight = Promise.resolve(
    supertest(instance.url)
      .post("/auth/code")
      .agent(new Agent({ keepAlive: true }))
      .send({ privacyCode: CAST.parent.privacyCode, channel: "sms" }),
  );
  await waitUntil("the gateway is called", () => gatewayResponse);

  const exitCode = instance.stop("SIGTERM");
  await waitUntil("the server is stopping", () => instance.logLines.join().includes("stopping"));
  await expect(supertest(instance.url).get("/health")).rejects.toThrow(/ECONNREFUSED|ECONNRESET/);
  gatewayResponse.writeHead(202).end();

  expect((await responseInFlight).status).toBe(200);
  expect(await exitCode).toBe(0);
});
