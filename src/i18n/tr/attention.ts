import type { attention as english } from "../en/attention";

export const attention: typeof english = {
  title: "Öncelikliler",
  views: {
    active: {
      name: "Görüşülecekler",
      emptyTitle: "Şu an öne çıkan bir öğrenci yok.",
      explanation:
        "Devamı %90’ın, notları geçme notunun altında olan; devamı, notları ya da SDÖ puanı hızla düşen; endeksi hızla artan; riski orta ya da yüksek olan öğrenciler listelenir. Kişilik hiçbir zaman hesaba katılmaz.",
    },
    setAside: {
      name: "Ertelenenler",
      emptyTitle: "Ertelenen öğrenci yok.",
      explanation:
        "Ertelenen öğrenci, seçilen tarihte ya da verileri kötüleşir kötüleşmez listeye döner. Bunu yalnızca rehberlik servisi görür.",
    },
  },
  filter: "Düzey ya da şube seçin",
  clearFilter: "Filtreyi temizle",
  moreReasons: "+{{omittedCount}} neden",
  neverSeen: "hiç görüşülmedi",
  seenToday: "bugün görüşüldü",
  seenDaysAgo_one: "dün görüşüldü",
  seenDaysAgo_other: "{{count}} gün önce görüşüldü",
  seenWeeksAgo: "{{weeks}} hafta önce görüşüldü",
  caseOpen: "vaka açık",
  returnsOn: "{{date}} tarihinde döner",
  returnsIfWorse: "veriler kötüleşirse döner",
  seeProfile: "Profili gör",
  seeCase: "Vakayı gör",
  openCase: "Vaka aç",
  setAsideUntilDate: "Bir tarihe kadar ertele",
  setAsideUntilDateHint: "Verileri kötüleşirse daha erken döner",
  setAsideUntilWorse: "Veriler kötüleşene kadar ertele",
  returnDate: "{{name}} listeye ne zaman dönsün?",
  setAsideSaved: "{{name}} ertelenenlere alındı.",
  bringBack: "Listeye geri al",
  broughtBack: "{{name}} yeniden listede.",
};
