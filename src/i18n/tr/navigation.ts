import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
  tabs: {
    results: "Sonuçlar",
    risk: "Risk",
    sel: "SDÖ",
    tasks: "Görevler",
    careers: "Meslekler",
    children: "Çocuklar",
    alerts: "Bildirimler",
    surveys: "Anketler",
    today: "Bugün",
    classes: "Sınıflar",
    plans: "Planlar",
    seating: "Oturma",
    cases: "Vakalar",
  },
  tabWithBadge: "{{title}}, {{badgeCount}} bekleyen",
  notFoundTitle: "Böyle bir sayfa yok.",
  notFoundText: "Bağlantı eski olabilir. Geri dönerek devam edilebilir.",
  crashTitle: "Bir sorun oluştu",
  crashText: "Bu ekran gösterilemedi. Kaydedilenler güvende.",
};
