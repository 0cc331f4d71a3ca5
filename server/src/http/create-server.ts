import { X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import { createSecureContext } from "node:tls";

import { describeFailure, OperatorError } from "../operator-error";
import type { Settings } from "../settings";

/** Above the 60 seconds of common proxies, so they never reuse a connection as it is closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface TlsIdentity {
  cert: string;
  key: string;
}

export function getExpiryTime({ cert }: TlsIdentity): Date {
  return new Date(new X509Certificate(cert).validTo);
}

export async function readTlsIdentity({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<TlsIdentity | undefined> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  try {
    const identity = {
      cert: await readFile(TLS_CERT_FILE, "utf8"),
      key: await readFile(TLS_KEY_FILE, "utf8"),
    };
    // Throws for a malformed file, and for a key that belongs to another certificate.
    createSecureContext(identity);
    return identity;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: ${describeFailure(error)}`,
    );
  }
}

/** Serves HTTPS with `tlsIdentity`, and plain HTTP without. */
export function createHttpServer(
  handleRequest: http.RequestListener,
  tlsIdentity?: TlsIdentity,
  messageClasses?: http.ServerOptions,
): http.Server {
  const options = { ...messageClasses, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  return tlsIdentity
    ? https.createServer({ ...options, ...tlsIdentity }, handleRequest)
    : http.createServer(options, handleRequest);
}
