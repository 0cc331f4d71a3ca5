import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

export interface Listener {
  port: number;
  /** Stops accepting connections and gives requests in flight `graceMs` to finish. */
  close: (graceMs?: number) => Promise<void>;
}

export async function startListening(
  server: Server,
  port: number,
  host: string,
): Promise<Listener> {
  await once(server.listen(port, host), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: async (graceMs = 0) => {
      const timer = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), "close");
      clearTimeout(timer);
    },
  };
}
