import type { RequestListener } from "node:http";

import { createHttpServer, type TlsIdentity } from "../../server/src/http/create-server";
import { startListening } from "../../server/src/http/listen";

export const LOOPBACK = "127.0.0.1";

export interface StandIn {
  url: string;
  close: () => Promise<void>;
}

export async function serveOnLoopback(
  handleRequest: RequestListener,
  tlsIdentity?: TlsIdentity,
): Promise<StandIn> {
  const server = createHttpServer(handleRequest, tlsIdentity);
  const { port, close } = await startListening(server, 0, LOOPBACK);
  return { url: `${tlsIdentity ? "https" : "http"}://${LOOPBACK}:${port}`, close };
}
