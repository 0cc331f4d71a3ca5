import type { ai as english } from "../en/ai";

export const ai: typeof english = {
  suggestion: "Yapay zekâ önerisi",
  sentForStudent_one: "Yapay zekâya 1 sayı ve tek kullanımlık bir anahtar gitti.",
  sentForStudent_other: "Yapay zekâya {{count}} sayı ve tek kullanımlık bir anahtar gitti.",
  sentForClass:
    "Yapay zekâya düzenin boyutu ile her öğrenci için sayılar ve tek kullanımlık bir anahtar gitti.",
  seeSent: "Gönderileni görün",
  sentTitle: "Yapay zekâya gönderilenler",
  sentText:
    "Yanıtın dili dışında gönderilenlerin tamamı budur. Her anahtar rastgeledir ve bir kez kullanılır. Ad, okul, sınıf ya da yazdıklarınız hiçbir zaman gönderilmez.",
};
