import { defineError } from "../../http/errors";

export const CODE_NOT_RECOGNISED = defineError(404, "code_not_recognised", {
  en: "code not recognised",
  tr: "kod tanınmadı",
});

export const SCHOOL_NOT_ACTIVE = defineError(403, "school_not_active", {
  en: "school not active",
  tr: "okul etkin değil",
});

export const UNDERAGE = defineError(403, "underage", {
  en: "Students must be over 13 to sign in. If you are, ask your school to check your birth year.",
  tr: "Giriş için 13 yaşından büyük olmak gerekir. Büyüksen okulundan doğum yılını kontrol etmesini iste.",
});

export const DELETION_PENDING = defineError(403, "deletion_pending", {
  en: "Deletion is pending for this account. Ask your school if you want to cancel it.",
  tr: "Bu hesabın silinmesi bekleniyor. İptal etmek için okulunuza başvurun.",
});

export const WRONG_OTP = defineError(401, "wrong_otp", {
  en: "That code is wrong or has expired.",
  tr: "Bu kod yanlış ya da süresi dolmuş.",
});

export const SIGN_IN_LOCKED = defineError(423, "sign_in_locked", {
  en: "Too many wrong codes. Sign-in is locked for 15 minutes.",
  tr: "Çok fazla yanlış kod girildi. Giriş 15 dakika kilitlendi.",
});

export const TOO_MANY_SENDS = defineError(429, "too_many_sends", {
  en: "We have sent three codes in the last 10 minutes. Use the latest one, or wait.",
  tr: "Son 10 dakikada üç kod gönderdik. Sonuncusunu kullanın ya da bekleyin.",
});

export const SEND_FAILED = defineError(503, "send_failed", {
  en: "The code could not be sent. Try again in a moment.",
  tr: "Kod gönderilemedi. Birazdan yeniden deneyin.",
});

export const NO_CONTACT = {
  email: defineError(422, "no_contact", {
    en: "Your school has no e-mail address for you. Try SMS, or ask the school.",
    tr: "Okulunuzda kayıtlı e-posta adresiniz yok. SMS'i deneyin ya da okula başvurun.",
  }),
  sms: defineError(422, "no_contact", {
    en: "Your school has no phone number for you. Try e-mail, or ask the school.",
    tr: "Okulunuzda kayıtlı telefon numaranız yok. E-postayı deneyin ya da okula başvurun.",
  }),
};

export const CHANNEL_NOT_SET_UP = {
  email: defineError(422, "channel_not_set_up", {
    en: "Codes by e-mail are not set up. Choose SMS.",
    tr: "E-posta ile kod gönderimi kurulmamış. SMS'i seçin.",
  }),
  sms: defineError(422, "channel_not_set_up", {
    en: "Codes by SMS are not set up. Choose e-mail.",
    tr: "SMS ile kod gönderimi kurulmamış. E-postayı seçin.",
  }),
};
