import type { LocalisedText } from "@waymark/contract/locale";

export interface ErrorDefinition {
  status: number;
  code: string;
  reason: LocalisedText;
}

/** A refusal that is sent to the client as `{code, reason}`. */
export class HttpError extends Error {
  constructor(
    readonly definition: ErrorDefinition,
    readonly retryAfterSeconds?: number,
  ) {
    super(definition.code);
  }
}

export function defineError(status: number, code: string, reason: LocalisedText): ErrorDefinition {
  return { status, code, reason };
}

export const MALFORMED_REQUEST = defineError(400, "malformed_request", {
  en: "The request could not be read. Send valid JSON to a valid address.",
  tr: "İstek okunamadı. Geçerli bir adrese geçerli JSON gönderin.",
});

export const HTTPS_REQUIRED = defineError(400, "https_required", {
  en: "This server answers only over HTTPS.",
  tr: "Bu sunucu yalnızca HTTPS üzerinden yanıt verir.",
});

export const UNAUTHENTICATED = defineError(401, "unauthenticated", {
  en: "Your session has ended. Sign in again.",
  tr: "Oturumunuz sona erdi. Yeniden giriş yapın.",
});

/** Covers an id outside the user's scope and an id that does not exist, so neither is revealed. */
export const ACCESS_DENIED = defineError(403, "access_denied", {
  en: "access denied",
  tr: "erişim reddedildi",
});

export const UNKNOWN_ROUTE = defineError(404, "unknown_route", {
  en: "There is no such call.",
  tr: "Böyle bir çağrı yok.",
});

export const STALE_EDIT = defineError(409, "stale_edit", {
  en: "This was changed somewhere else while you were editing.",
  tr: "Siz düzenlerken bu kayıt başka bir yerde değiştirildi.",
});

export const BODY_TOO_LARGE = defineError(413, "body_too_large", {
  en: "The request is too large.",
  tr: "İstek çok büyük.",
});

export const INVALID_VALUE = defineError(422, "invalid_request", {
  en: "The request holds a value that isn't valid.",
  tr: "İstekte geçerli olmayan bir değer var.",
});

export const RATE_LIMITED = defineError(429, "rate_limited", {
  en: "Too many tries. Wait a little and try again.",
  tr: "Çok fazla deneme yapıldı. Biraz bekleyip yeniden deneyin.",
});

export const INTERNAL_ERROR = defineError(500, "internal_error", {
  en: "Something went wrong on our side. Try again.",
  tr: "Bizim tarafımızda bir sorun oluştu. Yeniden deneyin.",
});

export const SERVICE_UNAVAILABLE = defineError(503, "service_unavailable", {
  en: "Waymark is unavailable just now. Try again in a moment.",
  tr: "Waymark şu anda kullanılamıyor. Birazdan yeniden deneyin.",
});
