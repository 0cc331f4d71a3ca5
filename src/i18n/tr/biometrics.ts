import type { biometrics as english } from "../en/biometrics";

export const biometrics: typeof english = {
  prompt: "Waymark’ın kilidini açın",
  welcomeBack: "Tekrar hoş geldiniz",
  lockedTitle: "Waymark kilitli",
  lockedText: "Açmak için yüzünüzü ya da parmak izinizi kullanın.",
  unlock: "Kilidi aç",
  useCode: "Gizlilik kodumu kullan",
  tryAgain: "Biyometriyi yeniden dene",
  offerTitle: "Biyometrik giriş açılsın mı?",
  offerText: "Waymark açılırken ve beş dakikalık aradan sonra yüz ya da parmak izi ister.",
  sharedPhoneWarning: "Bu telefonda yüzü ya da parmak izi kayıtlı olan herkes kilidi açabilir.",
  turnOn: "Aç",
  notNow: "Şimdi değil",
  setting: "Biyometrik giriş",
  availability: {
    available: "Kilit yüz ya da parmak iziyle açılır.",
    notEnrolled: "Önce telefon ayarlarından yüz ya da parmak izi eklenmelidir.",
    denied: "Waymark’ın biyometri izni yok. İzin, telefon ayarlarından verilebilir.",
  },
  results: {
    success: "Biyometrik giriş açıldı.",
    failed: "Tanınamadı; biyometrik giriş kapalı kaldı.",
    denied: "İzin verilmediği için biyometrik giriş kapalı.",
  },
};
