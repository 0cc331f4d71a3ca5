import type { family as english } from "../en/family";

export const family: typeof english = {
  child: "Çocuk",
  moreAbout: "{{name}} hakkında",
  links: {
    results: "Kişilik ve raporlar",
    risk: "Zaman içinde risk endeksi",
    sel: "Sosyal-duygusal beceriler",
  },
  emptyTitle: "Size bağlı bir çocuk yok.",
  emptyText: "Çocuğunuzun hesabınıza bağlanması için okul idaresine başvurun.",
};
