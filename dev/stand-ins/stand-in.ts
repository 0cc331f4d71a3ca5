import { createServer, type RequestListener } from "node:http";

import { startListening } from "../../server/src/http/listen";

export const LOOPBACK = "127.0.0.1";

export interface StandIn {
  url: string;
  close: () => Promise<void>;
}

export async function serveOnLoopback(handleRequest: RequestListener): Promise<StandIn> {
  const { port, close } = await startListening(createServer(handleRequest), 0, LOOPBACK);
  return { url: `http://${LOOPBACK}:${port}`, close };
}
