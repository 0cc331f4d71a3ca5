import type { meetingLog as english } from "../en/meeting-log";

export const meetingLog: typeof english = {
  title: "Görüşme kayıtları",
  subtitle: "Tablo olarak görüşmeleriniz",
  period: "Dönem",
  presets: {
    thisWeek: "Bu hafta",
    lastWeek: "Geçen hafta",
    lastMonth: "Geçen ay",
  },
  from: "İlk gün",
  to: "Son gün",
  contents:
    "Her görüşme için bir satır: öğrenci, tarih, başlangıç, süre, konu ve katılanlar. Notlar yer almaz.",
  visibility: "Dosyada öğrenci adları bulunur. Gönderdiğiniz herkes okuyabilir.",
  export: "Tabloyu dışa aktar",
};
