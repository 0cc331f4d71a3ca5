/** Accepts a URL's `hostname` or a listening address. */
export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

/** True for an https:// address, and for an http:// address that stays on loopback. */
export function isSecureHttpUrl(address: string): boolean {
  try {
    const { protocol, hostname } = new URL(address);
    return protocol === "https:" || (protocol === "http:" && isLoopbackHost(hostname));
  } catch {
    return false;
  }
}

/** The rule for the app's API address, applied by the release build and again at launch. */
export function requireApiUrl(apiUrl: string | undefined): string {
  if (apiUrl && isSecureHttpUrl(apiUrl)) return apiUrl;
  throw new Error("EXPO_PUBLIC_API_URL must be an https:// address, or http:// on loopback.");
}
