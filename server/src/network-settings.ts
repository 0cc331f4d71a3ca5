import { isLoopbackHost, isSecureHttpUrl } from "@waymark/contract/addresses";
import * as z from "zod";

// An address that leaves loopback is either made to require verified TLS, or refused.

/** `require` is what hosting providers print. It is raised to `verify-full`. */
const REMOTE_SSL_MODES = ["require", "verify-full"];

/** pg prefers the last `host` parameter to the URL's host. A path names a Unix socket. */
function isLocalDatabase(url: URL): boolean {
  const host = url.searchParams.getAll("host").at(-1) ?? url.hostname;
  return isLoopbackHost(host) || host.startsWith("/");
}

export const databaseUrlSchema = z
  .url({
    protocol: /^postgres(ql)?$/,
    error: "must be postgres://USER:PASSWORD@HOST:PORT/DATABASE",
  })
  .transform((address) => new URL(address))
  .refine((url) => url.pathname.length > 1, "must end with the name of a database")
  .refine(
    (url) =>
      isLocalDatabase(url) ||
      url.searchParams.getAll("sslmode").every((mode) => REMOTE_SSL_MODES.includes(mode)),
    "is not on loopback, so its sslmode must be verify-full",
  )
  .transform((url) => {
    if (!isLocalDatabase(url)) url.searchParams.set("sslmode", "verify-full");
    return url.href;
  });

export const smtpUrlSchema = z
  .url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" })
  .transform((address) => new URL(address))
  .refine(
    (url) => isLoopbackHost(url.hostname) || !url.search,
    "is not on loopback, so it must have no query options, which could weaken TLS",
  )
  .transform((url) => {
    // A local relay often offers STARTTLS with a self-signed certificate.
    url.searchParams.set(isLoopbackHost(url.hostname) ? "ignoreTLS" : "requireTLS", "true");
    return url.href;
  });

export const httpUrlSchema = z
  .string()
  .refine(isSecureHttpUrl, "must be an https:// address, or http:// on loopback");

const TRUST_PROXY_ERROR = "must be the number of proxies, or a list of their addresses or subnets";

const proxyAddressSchema = z.union(
  [z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  TRUST_PROXY_ERROR,
);

/** A value for Express's `trust proxy`. Its own `true` would let a client forge its address. */
export const trustProxySchema = z.union(
  [
    z.stringbool().transform((hasProxy): number => (hasProxy ? 1 : 0)),
    z.string().regex(/^\d$/, TRUST_PROXY_ERROR).transform(Number),
    z
      .string()
      .transform((list) => list.split(",").map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema)),
  ],
  TRUST_PROXY_ERROR,
);
