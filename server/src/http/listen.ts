import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

const IDLE_CHECK_INTERVAL_MS = 100;

export interface Listener {
  port: number;
  /** Stops accepting connections and gives requests in flight `graceMs` to finish. */
  close: (graceMs?: number) => Promise<void>;
}

async function drainServer(server: Server, graceMs: number): Promise<void> {
  // `close` ends only the connections that are idle at that moment. The rest are kept alive.
  server.prependListener("request", (_request, response) =>
    response.setHeader("Connection", "close"),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

export async function startListening(
  server: Server,
  port: number,
  host: string,
): Promise<Listener> {
  await once(server.listen(port, host), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: (graceMs = 0) => drainServer(server, graceMs),
  };
}
