import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  tagline: "Kendini tanı.\nYolunu bul.",
  signIn: "Giriş yap",
  opening: "Hesabınız açılıyor",
  privacyCode: "Gizlilik kodu",
  privacyCodeHint: "Okulunuzun verdiği 8–12 harf ve rakam.",
  showCode: "Kodu göster",
  hideCode: "Kodu gizle",
  channel: "Tek kullanımlık kod nasıl gelsin?",
  sms: "SMS",
  email: "E-posta",
  sendCode: "Kodu gönder",
  noCode: "Kodum yok",
  noCodeTitle: "Okul idaresine başvurun",
  noCodeText:
    "Waymark kullanan okullar herkese bir gizlilik kodu verir ve kaybolan kodu yenileyebilir. Uygulamada hesap açılamaz.",
  neverSold: "Verileriniz satılmaz ve paylaşılmaz.",
  privacyNotice: "Gizlilik bildirimi",
  enterCode: "Kodunuzu girin",
  otp: "Tek kullanımlık kod",
  codeSent: {
    sms: "Telefonunuza 6 haneli bir kod gönderdik. {{minutes}} dakika geçerlidir.",
    email: "E-postanıza 6 haneli bir kod gönderdik. {{minutes}} dakika geçerlidir.",
  },
  resend: "Yeni kod gönder",
  resendIn: "Yeni kod için {{time}}",
  tryAgainIn: "{{time}} sonra yeniden deneyin.",
  sessionEnded: "Oturumunuz sona erdi. Yeniden giriş yapın.",
  deletionPending: "Hesap silme: beklemede",
  deletionDue: "Okulunuz işlemi en geç {{date}} tarihinde tamamlayacak.",
};
