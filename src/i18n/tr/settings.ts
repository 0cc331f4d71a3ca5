import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Ayarlar",
  language: "Dil",
  thisPhone: "Bu telefon",
  signOut: "Çıkış yap",
  signOutTitle: "Çıkış yapılsın mı?",
  signOutText:
    "Çevrimdışı veriler ve kaydedilmemiş taslaklar bu telefondan silinir. Yeniden giriş için gizlilik kodu gerekir.",
};
